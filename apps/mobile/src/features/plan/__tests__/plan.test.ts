import { dayOf, programWeekOn } from '@plimsoll/training';

import {
  aPlannedRef,
  aProgram,
  aRun,
  aTrainee,
  aWorkout,
  A_MONDAY,
} from '../../../../../../dev/sample';
import { travelTo } from '../../../../../../e2e/support/timeZone';
import { moveOptions } from '../moveOptions';
import { otherChanges } from '../otherChanges';
import { previewOf, runningKm } from '../preview';
import { restInstead } from '../scheduleChanges';
import { aPlan, BENCH, RUN } from './plans';

test('a session cannot move into the past, or onto a day that is done', () => {
  const plan = aPlan({ sessions: [aWorkout({ planned: aPlannedRef(1, 1) })] });
  expect(moveOptions(plan, plan.calendar[1])[0].day).toBe('2027-01-05');
});

test('resting skips a workout that no free day suits', () => {
  const plan = aPlan({ program: aProgram({ 1: BENCH, 3: BENCH, 5: BENCH }) });
  expect(restInstead(plan, plan.calendar[0]).save[0].body.skipped).toEqual(['w1d1']);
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
  const { prescription } = previewOf(plan, plan.calendar[0]);
  expect(otherChanges(prescription, plan.trainee)).toEqual(['3 lifts swapped']);
});

test('week 2 begins at midnight in Berlin, though the clocks went forward', () => {
  travelTo('Europe/Berlin');
  const trainee = aTrainee({ startDate: '2026-03-23' });
  expect(programWeekOn(trainee, dayOf(Date.parse('2026-03-30T00:10+02:00')))).toBe(2);
});
