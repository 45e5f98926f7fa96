import { planCalendar } from '@plimsoll/training';

import {
  aCheckIn,
  aLift,
  aPlannedRef,
  aProgram,
  aRun,
  aTrainee,
  aWorkout,
  A_MONDAY,
} from '../../../../../../dev/sample';
import { moveOptions } from '../../plan/moveOptions';
import { otherChanges } from '../../plan/otherChanges';
import { runningKm } from '../../plan/preview';
import { restInstead } from '../../plan/scheduleChanges';
import { fitInto } from '../dayChanges';
import { outlookAfter } from '../outlook';
import { todayState } from '../todayState';
import { whatWasPutBack, whenNext } from '../waitingWords';

const BENCH = [{ exerciseId: 'bench-press', sets: 3, reps: 5, restSec: 180 }];
const RUN = { kind: 'easy', distanceKm: 5, minutes: 30 };

function aPlan(overrides = {}, today = A_MONDAY) {
  const trainee = aTrainee({ program: aProgram({ 1: BENCH, 3: RUN }), ...overrides });
  return { trainee, today, calendar: planCalendar(trainee, today) };
}

test("a free run leaves today's workout on offer", () => {
  expect(todayState(aPlan({ sessions: [aRun()] })).kind).toBe('trainingDay');
});

test('an abandoned workout is offered again', () => {
  const abandoned = aWorkout({ state: 'abandoned', planned: aPlannedRef(1, 1) });
  expect(todayState(aPlan({ sessions: [abandoned] })).kind).toBe('trainingDay');
});

test('a rest day does not offer a run to a knee that hurts badly', () => {
  const sessions = [aWorkout({ planned: aPlannedRef(1, 1) })];
  const checkIns = [aCheckIn({ date: '2027-01-05', pain: 4, painAreas: ['knee'] })];
  expect(todayState(aPlan({ sessions, checkIns }, '2027-01-05')).kind).toBe('recovering');
});

test('a workout at RPE 9 promises a Hold for next time', () => {
  const session = aWorkout({
    planned: aPlannedRef(1, 1),
    lifts: [aLift('bench-press', { rpe: 9 })],
  });
  expect(outlookAfter(aPlan({ sessions: [session] }), session)).toMatchObject({
    entry: { day: '2027-01-11' },
    decision: { kind: 'hold' },
  });
});

test('a session cannot move into the past, or onto a day that is done', () => {
  const plan = aPlan({ sessions: [aWorkout({ planned: aPlannedRef(1, 1) })] });
  expect(moveOptions(plan, plan.calendar[1])[0].day).toBe('2027-01-05');
});

test('resting skips a workout that no free day suits', () => {
  const plan = aPlan({ program: aProgram({ 1: BENCH, 3: BENCH, 5: BENCH }) });
  expect(restInstead(plan, plan.calendar[0]).save[0].body.skipped).toEqual(['w1d1']);
});

test("a second choice keeps the day's first, and so does its Undo", () => {
  const { save, undo } = fitInto(aPlan({ dayChoices: [{ date: A_MONDAY, easier: true }] }), 20);
  expect(save[0].body).toEqual({ date: A_MONDAY, easier: true, minutes: 20 });
  expect(undo[0].body).toEqual({ date: A_MONDAY, easier: true });
});

test('the day after a missed session says where it went', () => {
  const plan = aPlan({}, '2027-01-05');
  expect(whenNext(plan, plan.calendar[0], 'first')).toMatch(
    /^Your session from Mon 4 Jan has moved to tomorrow/,
  );
});

test('a day taken by a missed session says where its own went', () => {
  const plan = aPlan({}, '2027-01-06');
  expect(whatWasPutBack(plan, plan.calendar[0])).toMatch(/has moved to Mon 11 Jan/);
});

test("a week's running adds what was run to what is to come, and leaves out what was skipped", () => {
  const program = aProgram({ 1: RUN, 3: RUN, 5: RUN });
  const run = aRun({ planned: aPlannedRef(1, 1) });
  const sessions = [{ ...run, run: { ...run.run, distanceKm: 2, target: RUN } }];
  const schedule = { programId: program.id, moves: [], skipped: ['w1d2'], pauses: [] };
  const plan = aPlan({ program, sessions, schedule });
  expect(runningKm(plan, plan.calendar.slice(0, 3))).toBe(7);
});

test('three swaps for missing equipment are told as one change', () => {
  const lifts = ['back-squat', 'bench-press', 'barbell-row'].map((exerciseId) => ({
    ...BENCH[0],
    exerciseId,
  }));
  const plan = aPlan({
    program: aProgram({ 1: lifts }),
    dayChoices: [{ date: A_MONDAY, equipment: [] }],
  });
  expect(otherChanges(todayState(plan).prescription, plan.trainee)).toEqual(['3 lifts swapped']);
});
