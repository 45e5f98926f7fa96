import { nextSession, prescribe } from '@plimsoll/training';

import {
  A_MONDAY,
  aCheckIn,
  aProgram,
  aRun,
  aTrainee,
  aWorkout,
} from '../../../../../../dev/sample';
import { couldCountAs, countAsPlanned } from '../countAsPlanned';

const program = aProgram({
  1: { kind: 'long', distanceKm: 5 },
  3: [{ exerciseId: 'bench-press', sets: 3, reps: 8, restSec: 120 }],
});
const trainee = aTrainee({
  program,
  answers: { goal: 'hybrid', weekdays: [1, 3], weeklyRunKm: 5 },
});
const [firstRun, firstWorkout, secondRun] = program.sessions;

test("a run can count as the week's run, but not as its workout", () => {
  expect(couldCountAs(aRun(), trainee, A_MONDAY)).toEqual([firstRun]);
});

test('a run from before the program counts as nothing in it', () => {
  expect(couldCountAs(aRun({ day: '2027-01-03' }), trainee, A_MONDAY)).toEqual([]);
});

test('an abandoned workout counts as nothing', () => {
  expect(couldCountAs(aWorkout({ state: 'abandoned' }), trainee, A_MONDAY)).toEqual([]);
});

test('the plan moves on from a session that was counted', () => {
  const sessions = [countAsPlanned(aRun(), firstRun, trainee)];
  expect(nextSession({ ...trainee, sessions }, A_MONDAY).planned.id).toBe('w1d2');
});

test('a counted run that met its target earns a longer one', () => {
  const sessions = [countAsPlanned(aRun(), firstRun, trainee)];
  const checkIns = [aCheckIn({ date: '2027-01-11' })];
  const next = prescribe({ ...trainee, sessions, checkIns }, secondRun, '2027-01-11');
  expect(next.target.distanceKm).toBe(5.5);
});

test('a counted workout keeps its sets as they were logged', () => {
  const workout = aWorkout();
  expect(countAsPlanned(workout, firstWorkout, trainee).lifts).toBe(workout.lifts);
});
