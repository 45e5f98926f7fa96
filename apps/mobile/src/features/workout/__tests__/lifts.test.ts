import { exerciseById } from '@plimsoll/training';

import { A_MONDAY, aLift, aTrainee, aWorkout } from '../../../../../../dev/sample';
import { extraLift } from '../extraLift';
import { easierOn } from '../pain';
import { targetReason } from '../targetReason';
import {
  after,
  exercisesOf,
  logged,
  next,
  ON_TARGET,
  planned,
  squatThenBench,
  workoutOf,
} from './workouts';

const swap = (exerciseId) => ({ type: 'swapLift', liftIndex: 0, to: planned(exerciseId) });
const kneeHurts = (to) => ({ type: 'stopForPain', liftIndex: 0, area: 'knee', to });
const stressesOf = (lifts) =>
  lifts.flatMap(({ exerciseId }) => exerciseById(exerciseId).areasStressed);

describe('swapping', () => {
  test('a lift that is not begun is replaced in its place', () => {
    expect(exercisesOf(after(squatThenBench(), swap('leg-press')))).toEqual([
      'leg-press',
      'bench-press',
    ]);
  });

  test('a lift that is begun keeps its sets, and the new one follows it', () => {
    const workout = after(squatThenBench(), ON_TARGET, swap('leg-press'));
    expect(workout.lifts[0]).toMatchObject({ exerciseId: 'back-squat', sets: [{ loadKg: 80 }] });
    expect(next(workout).exercise.id).toBe('leg-press');
  });

  test('a second swap still names the planned lift', () => {
    const workout = after(squatThenBench(), swap('leg-press'), swap('front-squat'));
    expect(workout.lifts[0].swappedFrom).toBe('back-squat');
  });

  test('swapping back is no swap', () => {
    const workout = after(squatThenBench(), swap('leg-press'), swap('back-squat'));
    expect(workout.lifts[0].swappedFrom).toBeUndefined();
  });
});

describe('pain', () => {
  const legDay = () =>
    workoutOf(['back-squat', 'bench-press', 'leg-press'].map((id) => planned(id)));

  test('a knee that hurts is spared for the rest of the workout', () => {
    const workout = after(legDay(), kneeHurts(planned('hip-thrust')));
    expect(workout.lifts).toHaveLength(3);
    expect(stressesOf(workout.lifts)).not.toContain('knee');
  });

  test('the workout carries on with the swap that the trainee chose', () => {
    const workout = after(legDay(), ON_TARGET, kneeHurts(planned('hip-thrust')));
    expect(next(workout).exercise.id).toBe('hip-thrust');
  });

  test('skipping the lift that hurts carries on with the one after it', () => {
    expect(next(after(legDay(), kneeHurts(null))).exercise.id).toBe('bench-press');
  });

  test('when a second area hurts, what is offered spares the first too', () => {
    const workout = after(legDay(), kneeHurts(null));
    const offers = easierOn('wrist', workout.lifts[0], workout, aTrainee());
    expect(offers).not.toEqual([]);
    expect(stressesOf(offers)).not.toContain('knee');
  });
});

describe('adding and skipping', () => {
  test('skipping a lift keeps the sets that are logged', () => {
    const workout = after(squatThenBench(), ON_TARGET, {
      type: 'planSets',
      liftIndex: 0,
      count: 0,
    });
    expect(workout.lifts[0].sets).toHaveLength(1);
    expect(next(workout).exercise.id).toBe('bench-press');
  });

  test('an added lift waits for the one under way', () => {
    const workout = after(squatThenBench(), { type: 'addLift', lift: planned('deadlift') });
    expect(next(workout).exercise.id).toBe('back-squat');
  });

  test('an added lift repeats the reps of the set before', () => {
    const added = after(workoutOf([]), { type: 'addLift', lift: planned('deadlift') });
    expect(next(after(added, logged(100, 3))).aim).toEqual({ loadKg: 100, reps: 3 });
  });

  test('an added lift is suggested as it was last done', () => {
    const { target, ...lift } = aLift('deadlift', { sets: 5, reps: 3, loadKg: 140 });
    const trainee = aTrainee({ sessions: [aWorkout({ day: '2027-01-02', lifts: [lift] })] });
    expect(extraLift(trainee, 'deadlift', A_MONDAY).target).toMatchObject({
      sets: 5,
      reps: 3,
      loadKg: 140,
    });
  });
});

test('a first set of 90 kg that is followed by sets of 80 says why', () => {
  const workout = after(workoutOf([planned('back-squat', { loadKg: undefined })]), logged(90, 6));
  expect(targetReason(workout.lifts[0], aTrainee())).toMatch(/^That set puts your max near 108 kg/);
});
