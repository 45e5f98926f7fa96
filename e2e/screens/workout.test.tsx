import { planned } from '@plimsoll/mobile/src/features/workout/__tests__/workouts';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { aLift, aWorkout } from '../../dev/sample';
import { launch, lockFor, settle, tap, type } from '../support/screens';
import { finishEarly, logSet, openPlayer } from '../support/workouts';

const SQUAT = planned('back-squat');
const BENCH = planned('bench-press', { loadKg: 60 });
const ONE_SQUAT_SET = planned('back-squat', { sets: 1 });
const NEW_SQUAT = planned('back-squat', { loadKg: undefined });

const lastWeek = (lift) => ({ sessions: [aWorkout({ day: '2027-01-01', lifts: [lift] })] });
const loadField = () => screen.getByLabelText('Load');
const alertsOn = (phone) => phone.device.seen.vibrations.filter((kind) => kind === 'alert');

const typeInSheet = (label, text) =>
  settle(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

async function fromMenu(item) {
  await tap('Swap, skip or note');
  await tap(item);
}

describe('logging a set', () => {
  test('it is prefilled, beside last time and under its plates', async () => {
    await openPlayer([SQUAT], lastWeek(aLift('back-squat', { sets: 1, loadKg: 75 })));
    expect(loadField()).toHaveDisplayValue('80');
    expect(screen.getByText('75 × 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plates per side: 20, 10')).toBeOnTheScreen();
  });

  test('a tap on an RPE logs what is typed, closes the keyboard and starts the rest', async () => {
    await openPlayer([SQUAT]);
    await type('Load', '42,5');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await tap('Log set 1 at RPE 8');
    expect(screen.getByLabelText('Edit set 1, 42.5 × 5 at RPE 8')).toBeOnTheScreen();
    expect(dismiss).toHaveBeenCalled();
    expect(screen.getByLabelText('Rest, 1:30 left')).toBeOnTheScreen();
  });

  test('the wrist logs a load that was still being typed as the phone locked', async () => {
    const { phone, fromWrist, workout } = await openPlayer([SQUAT]);
    await type('Load', '82.5');
    await settle(() => phone.device.foreground.setState(false));

    await fromWrist({ type: 'logSet' });

    expect(workout().lifts[0].sets).toEqual([{ loadKg: 82.5, reps: 5 }]);
  });

  test('a double tap logs one set', async () => {
    const { workout } = await openPlayer([SQUAT]);
    await tap('Log set 1 at RPE 8');
    await settle(() => fireEvent.press(screen.getByLabelText('Log set 2 at RPE 8')));
    expect(workout().lifts[0].sets).toHaveLength(1);
  });

  test('a double tap on the tick does not take the set back', async () => {
    const { workout } = await openPlayer([SQUAT]);
    await tap('Log set 1 without an RPE');
    await tap('Undo set 1');
    expect(workout().lifts[0].sets).toEqual([{ loadKg: 80, reps: 5 }]);
  });

  test('an easy set can be rated under 6', async () => {
    const { phone, workout } = await openPlayer([SQUAT]);
    await tap('Show RPE 1–5');
    await logSet(phone, 1, 4);
    expect(workout().lifts[0].sets[0].rpe).toBe(4);
  });

  test('reps left empty are asked for beside the set', async () => {
    const { phone, workout } = await openPlayer([SQUAT]);
    await type('Reps', '');
    await logSet(phone, 1);
    expect(screen.getByText('Enter the reps as a whole number')).toBeOnTheScreen();
    expect(workout().lifts[0].sets).toEqual([]);
  });

  test('ten times the target is logged only once it is confirmed', async () => {
    const { phone, workout } = await openPlayer([SQUAT]);
    await type('Load', '800');
    await logSet(phone, 1);
    expect(workout().lifts[0].sets).toEqual([]);
    await tap('Yes, log it');
    expect(workout().lifts[0].sets).toEqual([{ loadKg: 800, reps: 5, rpe: 7 }]);
  });

  test('on a full disk the trainee is told, loses nothing and can try again', async () => {
    const { phone, workout } = await openPlayer([SQUAT]);
    await logSet(phone, 1);
    await logSet(phone, 2);
    phone.storage.faults.diskFull = true;
    await type('Load', '77.5');
    await logSet(phone, 3);
    expect(screen.getByText(/^Not saved. Free some space/)).toBeOnTheScreen();
    expect(loadField()).toHaveDisplayValue('77.5');

    phone.storage.faults.diskFull = false;
    await tap('Try again');
    expect(workout().lifts[0].sets.map(({ loadKg }) => loadKg)).toEqual([80, 80, 77.5]);
  });

  test('a logged set can be edited, in pounds too', async () => {
    const { phone } = await openPlayer([SQUAT], { settings: { weightUnit: 'lb' } });
    await type('Load', '135');
    await logSet(phone, 1);
    await tap('Edit set 1, 135 × 5 at RPE 7');
    await tap('RPE 9', 'radio');
    await tap('Save set');
    expect(screen.getByLabelText('Edit set 1, 135 × 5 at RPE 9')).toBeOnTheScreen();
  });

  test('its tick takes a set back', async () => {
    const { phone } = await openPlayer([SQUAT]);
    await type('Reps', '3');
    await logSet(phone, 1);
    await tap('Undo set 1');
    expect(screen.getByLabelText('Log set 1 at RPE 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('3');
  });

  test('the set that ends a lift can be undone from the next lift', async () => {
    const { phone, workout } = await openPlayer([ONE_SQUAT_SET, BENCH]);
    await logSet(phone, 1);
    await tap('Undo');
    expect(workout()).toMatchObject({ liftIndex: 0, lifts: [{ sets: [] }, { sets: [] }] });
  });

  test('a warm-up is ticked off with no rest', async () => {
    const { workout } = await openPlayer([SQUAT]);
    await tap('Warm-up');
    await tap('40 × 5', 'checkbox');
    expect(workout()).toMatchObject({ restEndsAt: null, lifts: [{ warmups: [{ loadKg: 40 }] }] });
  });

  test('a plank that is cut short logs the seconds that were held', async () => {
    const { phone } = await openPlayer([planned('plank', { reps: 0, seconds: 30, loadKg: 0 })]);
    await tap('Start the timer');
    await lockFor(phone, 5 + 22);
    expect(screen.getByText('0:08')).toBeOnTheScreen();
    await logSet(phone, 1, 10);
    expect(screen.getByLabelText('Edit set 1, 22 s at RPE 10')).toBeOnTheScreen();
  });

  test('a one-arm dumbbell row asks per hand and per side', async () => {
    await openPlayer([planned('dumbbell-row', { loadKg: 20 })]);
    expect(screen.getByText('3 × 5 a side at 20 kg per hand')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reps a side')).toBeOnTheScreen();
  });

  test('a recent best of 100 × 6 starts a new lift at 90', async () => {
    await openPlayer([NEW_SQUAT]);
    await tap('Start from a recent best');
    await typeInSheet('Load', '100');
    await typeInSheet('Reps', '6');
    await tap('Set my load');
    expect(loadField()).toHaveDisplayValue('90');
  });
});

describe('resting', () => {
  test('90 s of rest has 30 s left after a minute locked, and 45 s after +15', async () => {
    const { phone } = await openPlayer([SQUAT]);
    await tap('Log set 1 at RPE 7');
    await lockFor(phone, 60);
    expect(screen.getByLabelText('Rest, 0:30 left')).toBeOnTheScreen();
    await tap('Rest 15 seconds more');
    expect(screen.getByLabelText('Rest, 0:45 left')).toBeOnTheScreen();
  });

  test('the end of a rest vibrates once, with the player minimised too', async () => {
    const { phone } = await openPlayer([SQUAT]);
    await tap('Log set 1 at RPE 7');
    await tap('Minimise');
    expect(screen.getByText('Rest · 1:30')).toBeOnTheScreen();
    for (const seconds of [90, 1, 30]) await lockFor(phone, seconds);
    expect(alertsOn(phone)).toHaveLength(1);
  });

  test('a rest that is skipped does not vibrate', async () => {
    const { phone } = await openPlayer([SQUAT]);
    await tap('Log set 1 at RPE 7');
    await tap('Skip rest');
    expect(screen.queryByLabelText(/^Rest, /)).toBeNull();
    await lockFor(phone, 90);
    expect(alertsOn(phone)).toEqual([]);
  });
});

describe('rendering', () => {
  /** A text that renders again gets a new props object, whether or not its words change. */
  async function textsRenderedBy(change) {
    const allProps = () => screen.getAllByText(/./).map(({ props }) => props);
    const before = new Set(allProps());
    await change();
    return allProps()
      .filter((props) => !before.has(props))
      .map(({ children }) => children);
  }

  test('a tick renders only the clock and the rest timer', async () => {
    const { phone } = await openPlayer([SQUAT, BENCH]);
    await logSet(phone, 1);
    const rendered = await textsRenderedBy(async () => {
      phone.clock.advance(1000);
      await screen.findByLabelText('Rest, 1:28 left');
      await screen.findByText('0:02 · 1 of 6 sets');
    });
    expect(rendered).toEqual(['0:02 · 1 of 6 sets', 'Rest · 1:30', '1:28', '−15', '+15', 'Skip']);
  });

  test('a keystroke renders nothing but its field', async () => {
    await openPlayer([SQUAT, BENCH]);
    expect(await textsRenderedBy(() => type('Load', '8'))).toEqual([]);
    expect(loadField()).toHaveDisplayValue('8');
  });
});

describe('changing the workout', () => {
  test('what was typed is still there after a look at another lift', async () => {
    await openPlayer([SQUAT, BENCH]);
    await type('Load', '82.5');
    await settle(() => fireEvent(loadField(), 'blur'));
    await tap('Go to Bench press');
    expect(loadField()).toHaveDisplayValue('60');
    await tap('Go to Back squat');
    expect(loadField()).toHaveDisplayValue('82.5');
  });

  test('It hurts swaps the sets that are left, and keeps the one logged', async () => {
    const { phone, workout } = await openPlayer([SQUAT]);
    await logSet(phone, 1);
    await tap('It hurts');
    await tap('Knee', 'radio');
    await tap('Glute bridge', 'radio');
    await tap('Swap exercise');
    expect(screen.getByText(/^Replaces back squat because of knee pain/)).toBeOnTheScreen();
    expect(workout().lifts).toMatchObject([
      { exerciseId: 'back-squat', sets: [{ loadKg: 80 }] },
      { exerciseId: 'glute-bridge', setCount: 2 },
    ]);
  });

  test('a swap for today leaves the plan alone', async () => {
    const { workout, trainee } = await openPlayer([SQUAT]);
    await fromMenu('Swap exercise');
    await tap('Leg press', 'radio');
    await tap('Swap for today');
    expect(workout().lifts).toMatchObject([{ exerciseId: 'leg-press', swappedFrom: 'back-squat' }]);
    expect(trainee().liftPreferences).toEqual([]);
  });

  test('a swap for good can be to any exercise, and is remembered', async () => {
    const { trainee } = await openPlayer([SQUAT]);
    await fromMenu('Swap exercise');
    await tap('Search all exercises');
    await type('Search exercises', 'bss');
    await tap('Bulgarian split squat');
    await tap('For good', 'radio');
    await tap('Swap for good');
    expect(trainee().liftPreferences).toEqual([
      { exerciseId: 'back-squat', replacedBy: 'bulgarian-split-squat' },
    ]);
  });

  test('a set can be added and removed', async () => {
    await openPlayer([SQUAT]);
    await tap('Add set');
    expect(screen.getByLabelText('0 of 4 sets done')).toBeOnTheScreen();
    await fromMenu('Remove a set');
    expect(screen.getByLabelText('0 of 3 sets done')).toBeOnTheScreen();
  });

  test('a skipped lift can be done after all', async () => {
    await openPlayer([SQUAT, BENCH]);
    await fromMenu('Skip exercise');
    expect(screen.getByText('Exercise 2 of 2')).toBeOnTheScreen();
    await tap('Go to Back squat');
    await tap('Do it after all');
    expect(screen.getByLabelText('0 of 6 sets done')).toBeOnTheScreen();
  });

  test("last time's note shows, and today's is saved with the lift", async () => {
    const { phone, trainee } = await openPlayer(
      [ONE_SQUAT_SET],
      lastWeek({ ...aLift('back-squat'), note: 'Pins at 7' }),
    );
    await tap('Last time: Pins at 7');
    await type('Exercise note', 'Pins at 8');
    await tap('Save note');
    await logSet(phone, 1);
    await tap('Finish workout');
    expect(trainee().sessions.at(-1).lifts[0].note).toBe('Pins at 8');
  });

  test('a half-typed note stays with its lift when the wrist moves on to the next', async () => {
    const { fromWrist, workout } = await openPlayer([ONE_SQUAT_SET, BENCH]);
    await fromMenu('Add a note');
    await type('Exercise note', 'Pins at 8');
    await fromWrist({ type: 'logSet' });
    await tap('Save note');
    expect(workout()).toMatchObject({ liftIndex: 1, lifts: [{ note: 'Pins at 8' }, {}] });
  });

  test('closing a note that is half typed asks first', async () => {
    await openPlayer([SQUAT]);
    await fromMenu('Add a note');
    await type('Exercise note', 'Pins');
    await tap('Close');
    await tap('Keep editing');
    expect(screen.getByLabelText('Exercise note')).toHaveDisplayValue('Pins');
  });

  test("an empty workout takes the trainee's own exercise, and counts its volume", async () => {
    const { phone } = await openPlayer([]);
    await tap('Add exercise');
    await type('Search exercises', 'Landmine press');
    await tap('Create your own');
    await tap('Save exercise');
    await type('Load per hand', '11.25');
    await logSet(phone, 1);
    await finishEarly();
    expect(await screen.findByText('Landmine press')).toBeOnTheScreen();
    expect(screen.getByText('11.25 kg × 8')).toBeOnTheScreen();
    expect(screen.getByText('90 kg')).toBeOnTheScreen();
  });
});

describe('leaving and ending', () => {
  test('the screen stays awake until the player is minimised', async () => {
    const { phone } = await openPlayer([SQUAT]);
    expect(phone.device.seen.keptAwake).toBe(true);
    await tap('Minimise');
    expect(phone.device.seen.keptAwake).toBe(false);
  });

  test('a pause stops the clock', async () => {
    const { phone } = await openPlayer([SQUAT]);
    await lockFor(phone, 300);
    await tap('Pause');
    await lockFor(phone, 180);
    await tap('Resume');
    await lockFor(phone, 300);
    expect(screen.getByText('10:00 · 0 of 3 sets')).toBeOnTheScreen();
  });

  test('two sets outlive the app being killed, and can be finished the next day', async () => {
    const { phone } = await openPlayer([BENCH]);
    await logSet(phone, 1);
    await logSet(phone, 2);
    phone.clock.advance(24 * 3_600_000);
    await launch(phone);
    await tap('Return to Full body');
    await finishEarly();
    expect(await screen.findByText('600 kg')).toBeOnTheScreen();
  });

  test('abandoning keeps the logged sets', async () => {
    const { phone, trainee } = await openPlayer([SQUAT]);
    await logSet(phone, 1);
    await tap('Abandon workout');
    await tap('Abandon');
    expect(trainee().sessions).toMatchObject([
      { state: 'abandoned', lifts: [{ sets: [{ reps: 5 }] }] },
    ]);
    expect(await screen.findByLabelText('Today tab')).toBeOnTheScreen();
  });

  test('abandoning saves nothing if the trainee chooses to discard', async () => {
    const { phone, trainee, workout } = await openPlayer([SQUAT]);
    await logSet(phone, 1);
    await tap('Abandon workout');
    await tap(/Discard everything/, 'radio');
    await tap('Abandon and discard');
    expect(workout()).toBeNull();
    expect(trainee().sessions).toEqual([]);
  });
});

describe('the summary', () => {
  test('a workout finished from the wrist opens it, and it asks for the missing RPE', async () => {
    const { phone, fromWrist, trainee } = await openPlayer([SQUAT]);
    await logSet(phone, 1, 6);
    await fromWrist({ type: 'logSet' });
    await fromWrist({ type: 'finish' });
    await tap('Rate Back squat at RPE 8');
    expect(trainee().sessions[0].lifts[0].sets.map(({ rpe }) => rpe)).toEqual([6, 8]);
  });

  test('it says what goes up next time', async () => {
    const { phone } = await openPlayer([ONE_SQUAT_SET]);
    await logSet(phone, 1);
    await tap('Finish workout');
    expect(await screen.findByText(/up 5 kg/i)).toBeOnTheScreen();
  });

  test('notes are kept when the app is left without saving', async () => {
    const { phone, trainee } = await openPlayer([ONE_SQUAT_SET]);
    await logSet(phone, 1);
    await tap('Finish workout');
    await type('Notes', 'Felt strong');
    await lockFor(phone, 1);
    expect(trainee().sessions[0].notes).toBe('Felt strong');
  });

  test('Save keeps the notes and returns to Today', async () => {
    const { phone, trainee } = await openPlayer([ONE_SQUAT_SET]);
    await logSet(phone, 1);
    await tap('Finish workout');
    await type('Notes', 'Felt strong');
    await tap('Save workout');
    expect(await screen.findByLabelText('Today tab')).toBeSelected();
    expect(trainee().sessions[0].notes).toBe('Felt strong');
  });
});
