import { sessionVolumeKg } from '@plimsoll/training';

import { restSecondsLeft } from '../currentSet';
import { keepDraft } from '../setChanges';
import {
  after,
  at,
  logged,
  next,
  ON_TARGET,
  planned,
  saved,
  squatThenBench,
  START,
  workoutOf,
} from './workouts';

const edit = (setIndex, set) => ({ type: 'editSet', liftIndex: 0, setIndex, set });
const newLift = () => workoutOf([planned('back-squat', { loadKg: undefined, reps: 8 })]);

describe('logging', () => {
  test('a set from the wrist is logged on target, with no RPE', () => {
    expect(after(squatThenBench(), ON_TARGET).lifts[0].sets).toStrictEqual([
      { reps: 5, loadKg: 80 },
    ]);
  });

  test('the wrist cannot log a set whose load is still to be picked', () => {
    expect(after(newLift(), ON_TARGET).lifts[0].sets).toEqual([]);
  });

  test('a changed load carries to the next set, and missed reps do not', () => {
    expect(next(after(squatThenBench(), logged(77.5, 4))).aim).toEqual({ loadKg: 77.5, reps: 5 });
  });

  test('a first set of 100 × 6 on a new lift sets the rest at 90', () => {
    expect(next(after(newLift(), logged(100, 6))).aim).toEqual({ loadKg: 90, reps: 8 });
  });

  test('the load that the first set found then holds', () => {
    expect(next(after(newLift(), logged(100, 6), ON_TARGET)).aim.loadKg).toBe(90);
  });

  test('after a missed first set, the second finds the load', () => {
    expect(next(after(newLift(), logged(140, 0), logged(100, 6))).aim.loadKg).toBe(90);
  });

  test('the last set of a lift moves on to the next lift', () => {
    const workout = after(squatThenBench(), ON_TARGET, ON_TARGET, ON_TARGET);
    expect(next(workout)).toMatchObject({ exercise: { id: 'bench-press' }, number: 1 });
  });

  test('a lift that was jumped over comes round again', () => {
    const jumped = after(squatThenBench(), { type: 'showLift', liftIndex: 1 });
    expect(after(jumped, ON_TARGET, ON_TARGET, ON_TARGET).liftIndex).toBe(0);
  });

  test('the wrist logs the load that was typed on the phone', () => {
    const workout = squatThenBench();
    const typed = keepDraft(workout, next(workout), { loadKg: 82.5, reps: 5 });
    expect(after(typed, ON_TARGET).lifts[0].sets).toEqual([{ loadKg: 82.5, reps: 5 }]);
  });

  test('reps typed for a set that is now logged do not leak into the next', () => {
    const workout = squatThenBench();
    const late = keepDraft(after(workout, logged(80, 3)), next(workout), { loadKg: 80, reps: 3 });
    expect(next(late).aim.reps).toBe(5);
  });
});

describe('edit and undo', () => {
  test('changing the load of set 3 keeps every rep', () => {
    const done = after(squatThenBench(), logged(80, 5), logged(80, 5), logged(80, 4));
    expect(sessionVolumeKg(saved(after(done, edit(2, { loadKg: 77.5, reps: 4 }))))).toBe(1110);
  });

  test('putting 800 right as 80 puts the following sets right too', () => {
    const workout = after(squatThenBench(), logged(800, 5), edit(0, { loadKg: 80, reps: 5 }));
    expect(next(workout).aim.loadKg).toBe(80);
  });

  test('undo goes back to the set, with its numbers and no rest', () => {
    const done = after(squatThenBench(), ON_TARGET, ON_TARGET, logged(85, 3));
    const workout = after(done, { type: 'undoSet', liftIndex: 0, setIndex: 2 });
    expect(next(workout)).toMatchObject({ liftIndex: 0, number: 3, aim: { loadKg: 85, reps: 3 } });
    expect(workout.restEndsAt).toBeNull();
  });
});

describe('rest', () => {
  const resting = () => after(squatThenBench(), ON_TARGET);

  test('taking off more than is left ends it', () => {
    expect(at(START + 80_000, resting(), { type: 'addRest', seconds: -15 }).restEndsAt).toBeNull();
  });

  test('a rest that is over cannot be made longer', () => {
    const now = START + 95_000;
    expect(restSecondsLeft(at(now, resting(), { type: 'addRest', seconds: 15 }), now)).toBe(0);
  });

  test('a pause ends it, so no alert comes while paused', () => {
    expect(after(resting(), { type: 'pause' }).restEndsAt).toBeNull();
  });

  test('none follows the last set of the workout', () => {
    expect(after(workoutOf([planned('deadlift', { sets: 1 })]), ON_TARGET).restEndsAt).toBeNull();
  });
});
