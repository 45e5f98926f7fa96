import { instantOn } from '@plimsoll/training';
import { screen, waitFor } from '@testing-library/react-native';

import {
  aCheckIn,
  aLift,
  aPlannedRef,
  aProgram,
  aRun,
  aTrainee,
  aWorkout,
  entriesOf,
} from '../../dev/sample';
import { slideTo } from '../support/checkIn';
import { MONDAY, onServer } from '../support/phones';
import { launch, lockFor, openApp, settle, tap } from '../support/screens';
import { travelTo } from '../support/timeZone';

const DAY_SEC = 24 * 3600;
const SATURDAY = '2027-01-09';

const planned = (exerciseId) => ({ exerciseId, sets: 3, reps: 5, restSec: 180 });
const PROGRAM = aProgram({
  1: [planned('back-squat'), planned('bench-press'), planned('deadlift')],
  3: { kind: 'easy', distanceKm: 5, minutes: 30 },
  6: { kind: 'long', distanceKm: 7, minutes: 45 },
});
const LIFTS = [
  aLift('back-squat', { loadKg: 100 }),
  aLift('bench-press'),
  aLift('deadlift', { loadKg: 120 }),
];

/** Lifts on Mondays, runs on Wednesdays and Saturdays, and hit every rep last Thursday. */
function open(overrides = {}, day = MONDAY, time = '09:00') {
  const trainee = aTrainee({
    answers: { goal: 'hybrid', weekdays: [1, 3, 6], weeklyRunKm: 12 },
    program: PROGRAM,
    sessions: [aWorkout({ day: '2026-12-31', lifts: LIFTS })],
    ...overrides,
  });
  return openApp({ entries: entriesOf(trainee), now: instantOn(day, time) });
}

const text = (words) => screen.findByText(words);
const label = (words) => screen.findByLabelText(words);

describe('checking in', () => {
  test('"I feel normal" takes one tap, and earns Progress', async () => {
    await open();
    expect(await text('No check-in today')).toBeVisible();
    await tap('I feel normal');
    expect(await text('Readiness 72, and last time you hit every rep at RPE 7.')).toBeVisible();
  });

  test('the score and the badge follow the sliders before anything is saved', async () => {
    await open();
    await tap('Check in');
    await slideTo({ pain: 4 });
    expect(await label('Readiness 48, Fair')).toBeVisible();
    expect(await text('Conservative')).toBeVisible();
  });

  test('pain needs a place', async () => {
    await open();
    await tap('Check in');
    await slideTo({ pain: 1 });
    await tap('Save check-in');
    expect(await text('Pick where it hurts')).toBeVisible();
  });

  test('a place that is picked counts as pain', async () => {
    await open();
    await tap('Check in');
    await tap('Knee', 'checkbox');
    expect(await label('Pain')).toHaveAccessibilityValue({ text: '1 of 5' });
  });
});

describe('with a ring that scored last night 88', () => {
  const RING = { settings: { connectedSources: ['ring'] } };

  test('its score stands alone, beside sleep, resting heart rate and HRV', async () => {
    await open(RING);
    expect(await label('Readiness 88, Good')).toBeVisible();
    expect(screen.getAllByText(/^(7\.6 h|51 bpm|71 ms)$/)).toHaveLength(3);
  });

  test('a check-in is averaged with it, and both parts show', async () => {
    await open({ ...RING, checkIns: [aCheckIn()] });
    expect(await label('Readiness 80, Good')).toBeVisible();
    expect(await text(/check-in \(72\) and .*ring \(88\)/)).toBeVisible();
  });
});

describe("a workout's lifts", () => {
  test('each gives its own reason', async () => {
    await open({ checkIns: [aCheckIn()] });
    await tap('Why these numbers?');
    expect(await text('Up 2.5 kg: last time you hit every rep at RPE 7.')).toBeVisible();
  });

  test('a tap shows how one is done', async () => {
    await open();
    await tap(/^Back squat, /);
    expect(await text('Alternatives')).toBeVisible();
  });

  test('one can be swapped before starting', async () => {
    await open();
    await tap('Swap Back squat');
    await tap('Swap for today');
    expect(await label(/^Front squat, /)).toHaveTextContent(/for back squat/);
  });

  test('Undo takes back a swap for good', async () => {
    await open();
    await tap('Swap Back squat');
    await tap('For good', 'radio');
    await tap('Swap for good');
    await tap('Undo');
    expect(await label('Back squat, 3 × 5 · 100 kg')).toBeVisible();
  });
});

describe('when life happens', () => {
  async function goEasier() {
    await tap('Adjust');
    await tap(/Go easier today/, 'switch');
  }

  test('going easier takes off a set and 10%, and says why', async () => {
    await open();
    await goEasier();
    expect(await label('Back squat, 2 × 5 · 90 kg')).toBeVisible();
    expect(await text('You asked to go easier today.')).toBeVisible();
  });

  test('starting ends the offer to undo a choice', async () => {
    await open();
    await goEasier();
    await label('Undo');
    await tap('Start');
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test('20 minutes cuts the workout to fit', async () => {
    await open();
    await tap('Adjust');
    await tap('20 min', 'radio');
    expect(await text('Cut to 20 min')).toBeVisible();
    expect(await text('6 sets · about 17 min')).toBeVisible();
  });

  test('with no equipment the barbell lifts are swapped', async () => {
    await open();
    await tap('Adjust');
    await tap(/Different equipment/);
    await tap(/No equipment/);
    expect(await text(/^Adjusted for today's equipment/)).toBeVisible();
    expect(screen.queryByText('Back squat')).toBeNull();
  });

  test('Swap day trades two sessions', async () => {
    await open();
    await tap('Swap day');
    await tap(/Wed 6 Jan/);
    expect(await label('Monday, today: Easy run')).toBeVisible();
    expect(await label('Wednesday: Workout')).toBeVisible();
  });

  test('Swap day warns of heavy legs before the long run', async () => {
    await open();
    await tap('Swap day');
    expect(await screen.findByRole('button', { name: /Fri 8 Jan/ })).toHaveTextContent(
      /This puts heavy legs the day before your long run/,
    );
  });

  test('a skipped session can be put back from its day', async () => {
    await open();
    await tap('Adjust');
    await tap(/Skip this session/);
    await tap('Monday, today: Workout skipped');
    await tap('Put it back');
    await tap('Back');
    expect(await label('Monday, today: Workout')).toBeVisible();
  });

  test('a missed session waits, and one tap skips it', async () => {
    await open({}, '2027-01-06');
    expect(await label('Wednesday, today: Workout')).toBeVisible();
    await tap('Skip');
    expect(await label('Wednesday, today: Easy run')).toBeVisible();
  });

  test('after a pause for illness the first session is easier', async () => {
    const { phone } = await open();
    await tap('Adjust');
    await tap(/Pause the plan/);
    await tap(/Illness/);
    expect(await text('Paused for illness')).toBeVisible();

    await lockFor(phone, 2 * DAY_SEC);
    await tap('Resume the plan');
    expect(await text('First session back after illness, so you ease in.')).toBeVisible();
  });

  test('a choice that cannot be saved says so, and changes nothing', async () => {
    const { phone } = await open();
    phone.storage.faults.diskFull = true;
    await goEasier();
    expect(await screen.findByRole('alert')).toHaveTextContent(/save/);
    expect(await label('Back squat, 3 × 5 · 100 kg')).toBeOnTheScreen();
  });

  test('choices made offline reach a second device', async () => {
    const { phone } = await open();
    await settle(() => phone.network.online.setState(false));
    await tap('Swap day');
    await tap(/Wed 6 Jan/);
    await goEasier();
    expect(await text('5 km → 4 km')).toBeVisible();
    expect(await onServer(phone, 'dayChoice')).toEqual([]);

    await settle(() => phone.network.online.setState(true));
    await waitFor(async () => expect(await onServer(phone, 'dayChoice')).toHaveLength(1));
    await openApp({ email: phone.email });
    expect(await label('Monday, today: Easy run')).toBeVisible();
    expect(await text('5 km → 4 km')).toBeVisible();
  });
});

describe('the kind of day', () => {
  const doneOn = (day, week = 1, lifts = LIFTS) =>
    aWorkout({ day, lifts, planned: aPlannedRef(week, 1) });

  test('a finished day shows what was done, and what it earned', async () => {
    await open({ sessions: [doneOn(MONDAY)] });
    expect(await text('Workout done')).toBeVisible();
    expect(await text('Back squat +5 kg')).toBeVisible();
  });

  test('at midnight it becomes a rest day, which still offers the next session', async () => {
    const { phone } = await open({ sessions: [doneOn(MONDAY)] }, MONDAY, '23:59');
    await lockFor(phone, 120);
    expect(await text('Rest day')).toBeVisible();
    expect(await text('Easy run')).toBeVisible();
    expect(await label('Start')).toBeVisible();
  });

  test('a session under way is offered again after a restart, in place of Start', async () => {
    const { phone } = await open();
    await tap('Start');
    await launch(phone);
    expect(await label('Resume')).toBeVisible();
    expect(screen.queryByLabelText('Start')).toBeNull();
  });

  test('knee pain 4 on a running day offers Rest, which moves the run', async () => {
    const schedule = { programId: PROGRAM.id, moves: [], skipped: ['w1d1', 'w1d2'], pauses: [] };
    await open(
      { schedule, checkIns: [aCheckIn({ date: SATURDAY, pain: 4, painAreas: ['knee'] })] },
      SATURDAY,
    );
    await tap('Rest');
    expect(await label('Sunday: Long run')).toBeVisible();
    expect(await text('Rest day')).toBeVisible();
  });

  test('a workout that pain has emptied cannot be started', async () => {
    await open({
      program: aProgram({ 1: [planned('overhead-press')] }),
      checkIns: [aCheckIn({ pain: 3, painAreas: ['shoulder', 'elbow', 'wrist'] })],
    });
    expect(await text(/^Rest today: every lift is ruled out by shoulder/)).toBeVisible();
    expect(screen.queryByLabelText('Start')).toBeNull();
  });

  test('after a month away, one tap starts a new program', async () => {
    await open({ sessions: [doneOn(MONDAY)] }, '2027-02-08');
    await tap('Start a new program');
    expect(await text('Mon 8 Feb · Week 1 of 8')).toBeVisible();
  });

  test('week 8 ends in a review of what improved, and one tap to the next program', async () => {
    const sessions = [
      doneOn(MONDAY),
      doneOn('2027-02-22', 8, [aLift('back-squat', { loadKg: 120 })]),
    ];
    const skipped = PROGRAM.sessions.map(({ id }) => id);
    await open(
      { sessions, schedule: { programId: PROGRAM.id, moves: [], skipped, pauses: [] } },
      '2027-03-01',
    );
    await tap('See what improved');
    expect(await text('100 kg × 5 → 120 kg × 5')).toBeVisible();

    await tap('Start the next program');
    expect(await text('Mon 1 Mar · Week 1 of 8')).toBeVisible();
  });

  test("a new trainee is offered an import, and told the program's notes", async () => {
    await open({ sessions: [], program: { ...PROGRAM, notes: ['Intervals are left out.'] } });
    expect(await text('Import your history')).toBeVisible();
    expect(await text('Intervals are left out.')).toBeVisible();
  });
});

describe('the week and the plan', () => {
  test("this week's totals count from Monday, in the trainee's units", async () => {
    const sessions = [aRun({ day: '2027-01-03' }), aRun(), aWorkout()];
    await open({ sessions, settings: { weightUnit: 'lb', distanceUnit: 'mi' } });
    expect(await text('1,984 lb')).toBeVisible();
    expect(await text('3.1 mi')).toBeVisible();
  });

  test('body-weight work is not summed up as 0 kg', async () => {
    const lifts = [aLift('push-up', { loadKg: 0 })];
    await open({ sessions: [aWorkout({ lifts, planned: aPlannedRef(1, 1) })] });
    expect(await text('Workout done')).toBeVisible();
    expect(screen.queryByText('0 kg')).toBeNull();
  });

  test('a trained day opens what was done', async () => {
    await open({ sessions: [aWorkout()] }, SATURDAY);
    await tap('Monday: Workout done');
    expect(await label('Edit workout')).toBeVisible();
  });

  test('any day of the plan can be previewed', async () => {
    await open();
    await tap(/^Your plan/);
    await tap(/Week 6/);
    await tap(/Sat 13 Feb/);
    expect(await text('Week 6 · Day 3')).toBeVisible();
    expect(await text('7 km · about 49 min')).toBeVisible();
  });
});

describe('in another time zone', () => {
  test('an evening in Los Angeles keeps its date and its check-in', async () => {
    travelTo('America/Los_Angeles');
    const trainee = aTrainee({
      startDate: '2026-04-06',
      checkIns: [aCheckIn({ date: '2026-04-10' })],
    });
    await openApp({ entries: entriesOf(trainee), now: Date.parse('2026-04-10T22:00-07:00') });
    expect(await text('Fri 10 Apr · Week 1 of 8')).toBeVisible();
    expect(screen.queryByText('I feel normal')).toBeNull();
  });
});
