import { instantOn, keyOf, shiftDay } from '@plimsoll/training';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aLift, aPlannedRef, aProgram, aRun, aWorkout } from '../../dev/sample';
import { MONDAY, onServer } from '../support/phones';
import { openProgress } from '../support/progress';
import { settle, tap, type } from '../support/screens';
import { setTextScale } from '../support/textSize';

const squats = (day, loadKg, more = {}) =>
  aWorkout({ title: 'Squats', day, lifts: [aLift('back-squat', { sets: 1, loadKg })], ...more });

const program = aProgram({
  1: [{ exerciseId: 'back-squat', sets: 2, reps: 5, restSec: 120 }],
  3: { kind: 'long', distanceKm: 8 },
});
const decision = { kind: 'conservative', reason: 'Pain 4/5 in knee.', changes: ['−1 set'] };
const button = (name) => screen.findByRole('button', { name });

describe('with no history', () => {
  test('every tab says what will fill it', async () => {
    await openProgress();
    expect(screen.getByText('No sessions yet')).toBeVisible();
    await tap('Volume', 'tab');
    expect(await screen.findByText('No volume yet')).toBeVisible();
    await tap('Load', 'tab');
    expect(screen.getByText('No load yet')).toBeVisible();
    await tap('Records', 'tab');
    expect(screen.getByText('No records yet')).toBeVisible();
    await tap('Program', 'tab');
    expect(screen.getByText('0 of 24 done · ends 26 Feb')).toBeVisible();
  });
});

describe('History', () => {
  test('Runs leaves out the lifts', async () => {
    await openProgress({ sessions: [squats('2026-12-28', 100), aRun({ day: '2026-12-29' })] });
    await tap('Runs', 'radio');
    expect(screen.getByText('Easy run')).toBeVisible();
    expect(screen.queryByText('Squats')).toBeNull();
  });

  test('scrolling to the end brings older weeks', async () => {
    const sessions = Array.from({ length: 11 }, (_, week) =>
      aRun({ day: shiftDay(MONDAY, -7 * week) }),
    );
    await openProgress({ sessions });
    expect(screen.getByTestId('history').props.data).toHaveLength(10);
    await settle(() => fireEvent(screen.getByTestId('history'), 'endReached'));
    expect(screen.getByTestId('history').props.data).toHaveLength(11);
  });

  test('a month ten years back is three taps away', async () => {
    await openProgress({ sessions: [aRun({ day: '2017-03-08' }), squats(MONDAY, 100)] });
    await tap(/Go to a month/);
    await tap('2017', 'radio');
    await tap('March 2017, 1 session', 'radio');
    expect(screen.getByText('6–12 Mar 2017')).toBeVisible();
    expect(screen.queryByText('Squats')).toBeNull();
  });

  test('a workout opens on its sets, its notes and the decision behind it', async () => {
    await openProgress({ sessions: [squats(MONDAY, 11.25, { decision, notes: 'New shoes' })] });
    await tap(/Squats/);
    expect(screen.getByText('11.25 kg × 5')).toBeVisible();
    expect(screen.getByText('New shoes')).toBeVisible();
    expect(screen.getByText('Pain 4/5 in knee.')).toBeVisible();
  });

  test('Undo brings a deleted workout back, on the server too', async () => {
    const { phone } = await openProgress({ sessions: [squats(MONDAY, 100, { id: 'first' })] });
    await tap(/Squats/);
    await tap('Delete workout');
    await screen.findByText('No sessions yet');
    await tap('Undo');
    expect(await button(/Squats.*500 kg/)).toBeVisible();
    await waitFor(async () =>
      expect(await onServer(phone, 'session')).toMatchObject([
        { id: expect.not.stringMatching('first'), title: 'Squats' },
      ]),
    );
  });

  test('an open session that is deleted elsewhere says so', async () => {
    const body = squats(MONDAY, 100);
    const { account } = await openProgress({ sessions: [body] });
    await tap(/Squats/);
    await settle(() => account.records.remove([keyOf({ kind: 'session', body })]));
    expect(screen.getByText('This session is gone')).toBeVisible();
  });
});

describe('editing', () => {
  async function editSquats(loadKg = 100) {
    const opened = await openProgress({ program, sessions: [squats('2027-01-01', loadKg)] });
    await tap(/Squats/);
    await tap('Edit workout');
    return opened;
  }

  test('correcting 800 × 5 to 80 × 5 corrects the record and the next target', async () => {
    await editSquats(800);
    await type('Back squat set 1 load', '80');
    await tap('Save changes');
    await screen.findByText('80 kg × 5');
    await tap('Back');
    await tap('Records', 'tab');
    expect(await button(/Back squat.*93.3 kg/)).toBeVisible();
    await tap('Program', 'tab');
    await tap('Week 1, Workout: next');
    expect(await button('Back squat, 2 × 5 · 80 kg')).toBeVisible();
  });

  test('sets can be added, removed and made warm-ups', async () => {
    const { saved } = await editSquats();
    await tap('Add a set of Back squat');
    await tap('Add a set of Back squat');
    await type('Back squat set 3 reps', '3');
    await tap('Remove Back squat set 2');
    await tap('Back squat set 1 is a warm-up', 'checkbox');
    await tap('Save changes');
    await screen.findByText('100 kg × 3');
    expect(saved()[0].lifts[0].sets).toEqual([
      { loadKg: 100, reps: 5, rpe: 7, warmup: true },
      { loadKg: 100, reps: 3, rpe: 7 },
    ]);
  });

  test('sets logged under the wrong exercise move to the right one', async () => {
    const { saved } = await editSquats();
    await tap('Change Back squat');
    await type('Search exercises', 'front squat');
    await tap('Front squat');
    await tap('Save changes');
    await screen.findByText('100 kg × 5');
    expect(saved()[0].lifts).toEqual([
      { exerciseId: 'front-squat', sets: [{ loadKg: 100, reps: 5, rpe: 7 }] },
    ]);
  });

  test('a workout cannot be saved with its last exercise removed', async () => {
    await editSquats();
    await tap('Remove Back squat');
    await tap('Save changes');
    expect(await screen.findByText('Add an exercise with at least one set')).toBeVisible();
  });

  test('an RPE of 11 is refused beside its set', async () => {
    await editSquats();
    await type('Back squat set 1 RPE', '11');
    await tap('Save changes');
    expect(await screen.findByText('RPE runs from 1 to 10, in halves')).toBeVisible();
  });

  test('a new date moves the workout, and leaves no copy', async () => {
    const { saved } = await editSquats();
    await tap('Date: 1 Jan 2027');
    await type('yyyy-MM-dd', '2026-12-30');
    await tap('Done');
    await tap('Save changes');
    expect(await screen.findByText('Wednesday 30 December 2026 · 07:00')).toBeVisible();
    expect(saved().map(({ day }) => day)).toEqual(['2026-12-30']);
  });

  test('Back asks before edits are lost', async () => {
    await editSquats();
    await type('Title', 'Heavy day');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heavy day');
    await tap('Back');
    await tap('Discard changes');
    expect(await screen.findByRole('heading', { name: 'Squats' })).toBeVisible();
  });

  test('a save that fails keeps the edits, and can be tried again', async () => {
    const { phone } = await editSquats();
    await type('Title', 'Heavy day');
    phone.storage.faults.diskFull = true;
    await tap('Save changes');
    await button('Try again');
    phone.storage.faults.diskFull = false;
    await tap('Try again');
    expect(await screen.findByRole('heading', { name: 'Heavy day' })).toBeVisible();
  });

  test('typing on after a failed save takes away the offer to save the older form', async () => {
    const { phone } = await editSquats();
    await type('Title', 'Heavy');
    phone.storage.faults.diskFull = true;
    await tap('Save changes');
    await button('Try again');
    await type('Title', 'Heavy day');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('800 kg for 80 is questioned before it becomes a record', async () => {
    const { saved } = await editSquats(80);
    await type('Back squat set 1 load', '800');
    await tap('Save changes');
    expect(await screen.findByText('Was it 800 kg × 5?')).toBeOnTheScreen();
    expect(saved()[0].lifts[0].sets[0].loadKg).toBe(80);
  });

  test('52 km for 5.2 is questioned before it becomes a record', async () => {
    const { saved } = await openProgress({ sessions: [aRun()] });
    await tap(/Easy run/);
    await tap('Edit run');
    await type('Distance', '52');
    await tap('Save changes');
    expect(await screen.findByText('52 km in 30:00?')).toBeOnTheScreen();
    expect(saved()[0].run.distanceKm).toBe(5);
  });
});

describe('logging afterwards', () => {
  test('with large text, the sheet still says what it is for', async () => {
    setTextScale(2);
    await openProgress({});
    await tap('Log a past session');
    expect(screen.getByText('For training that you did without the app.')).toBeOnTheScreen();
  });

  test('a forgotten run joins History', async () => {
    await openProgress();
    await tap('Log a past session');
    await tap('Extra run');
    await type('Distance', '5,2');
    await type('Time', '31.10');
    await tap('Save run');
    await button('Edit run');
    await tap('Back');
    expect(await button(/Run.*Today.*5.2 km.*31:10/)).toBeVisible();
  });

  test('a forgotten workout is built from the catalog', async () => {
    const { saved } = await openProgress();
    await tap('Log a past session');
    await tap('Extra workout');
    await tap('Add exercise');
    await tap('Back squat');
    await type('Back squat set 1 load', '42,5');
    await type('Back squat set 1 reps', '8');
    await tap('Save workout');
    await button('Edit workout');
    expect(saved()[0].lifts).toEqual([
      { exerciseId: 'back-squat', sets: [{ loadKg: 42.5, reps: 8 }] },
    ]);
  });

  test('a planned workout starts from its targets, and is ticked off', async () => {
    await openProgress({ program, sessions: [squats('2027-01-01', 80)] });
    await tap('Log a past session');
    await tap(/Week 1 · Day 1/);
    await tap('Save workout');
    await button('Edit workout');
    await tap('Back');
    await tap('Program', 'tab');
    expect(await button('Week 1, Workout: done, 800 kg')).toBeVisible();
  });

  test('an imported run can count as the planned one, and stop counting', async () => {
    const { saved } = await openProgress({ program, sessions: [aRun({ importId: 'watch' })] });
    await tap(/Easy run/);
    await tap(/Count it as a planned session/);
    await tap(/Long run/);
    await screen.findByText('Counts as Long run');
    expect(saved()[0].planned).toEqual(aPlannedRef(1, 2));
    await tap('Unlink from the plan');
    expect(await button(/Count it as a planned session/)).toBeVisible();
  });
});

describe('charts and records', () => {
  const sessions = [squats('2026-06-01', 60), squats('2026-12-21', 100), squats(MONDAY, 90)];

  test('a touch on a bar shows its week', async () => {
    await openProgress({ sessions });
    await tap('Volume', 'tab');
    await tap('4 weeks', 'radio');
    const chart = screen.getByLabelText(/Weekly lifting volume over 4 weeks: 950 kg in all/);
    await settle(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 336 } } }));
    await settle(() => fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 150 } }));
    expect(screen.getByText('21–27 Dec 2026')).toBeVisible();
    expect(chart).toHaveAccessibilityValue({ text: '21–27 Dec 2026: 500 kg' });
  });

  test('Load compares the last 7 days with the usual week', async () => {
    await openProgress({ sessions });
    await tap('Load', 'tab');
    expect(
      await screen.findByLabelText(
        'Your last 7 days of lifting were 89% heavier than your usual week.',
      ),
    ).toHaveTextContent(/1.89×/);
  });

  test("a screen reader steps through a lift's chart", async () => {
    await openProgress({ sessions });
    await tap('Records', 'tab');
    await tap(/Back squat/);
    const chart = screen.getByLabelText(/Estimated 1RM over 3 workouts/);
    await settle(() =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    expect(chart).toHaveAccessibilityValue({ text: '116.7 kg on 21 Dec 2026' });
  });

  test('Records finds a lift by what lifters call it', async () => {
    const lifts = [aLift('back-squat'), aLift('romanian-deadlift')];
    await openProgress({ sessions: [aWorkout({ lifts })] });
    await tap('Records', 'tab');
    await type('Search records', 'rdl');
    expect(screen.getByText('Romanian deadlift')).toBeVisible();
    expect(screen.queryByText('Back squat')).toBeNull();
  });

  test('a raced 5 km gives a record and race estimates', async () => {
    await openProgress({ sessions: [aRun({ durationSec: 1498, run: { rpe: 9 } })] });
    await tap('Records', 'tab');
    expect(await button('5 km')).toHaveTextContent(/from average pace.*24:58.*5:00 \/km/);
    expect(screen.getByText('52:03')).toBeVisible();
  });

  test('a finished cell of the program opens its session', async () => {
    const done = squats(MONDAY, 100, { planned: aPlannedRef(1, 1), decision });
    await openProgress({ program, sessions: [done] }, { now: instantOn('2027-01-05', '09:00') });
    await tap('Program', 'tab');
    expect(screen.getByText('Conservative · 1')).toBeVisible();
    await tap('Week 1, Workout: done, 500 kg, Conservative');
    expect(screen.getByText('100 kg × 5')).toBeVisible();
  });
});
