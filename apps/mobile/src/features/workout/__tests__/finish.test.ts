import { instantOn, sessionVolumeKg } from '@plimsoll/training';

import { finishWorkout } from '../finishWorkout';
import {
  after,
  at,
  MINUTE,
  ON_TARGET,
  planned,
  saved,
  squatThenBench,
  START,
  workoutOf,
} from './workouts';

const NEXT_MORNING = START + 22 * 60 * MINUTE;
const warmup = { type: 'toggleWarmup', liftIndex: 0, set: { loadKg: 40, reps: 5, warmup: true } };
const leftAfter40Minutes = () => at(START + 40 * MINUTE, squatThenBench(), ON_TARGET);

test('a workout from 23:45 to 00:20 is one of 35 minutes, on the day it began', () => {
  const start = instantOn('2027-03-10', '23:45');
  const workout = at(start, workoutOf([planned('back-squat')], start), ON_TARGET);
  expect(saved(workout, start + 35 * MINUTE)).toMatchObject({
    day: '2027-03-10',
    durationSec: 2100,
  });
});

test('a workout forgotten overnight ends with its last set', () => {
  expect(saved(leftAfter40Minutes(), NEXT_MORNING)).toMatchObject({
    durationSec: 2400,
    endedAt: START + 40 * MINUTE,
  });
});

test('a workout taken up again the next day leaves the night out', () => {
  const workout = at(NEXT_MORNING, leftAfter40Minutes(), ON_TARGET);
  expect(saved(workout, NEXT_MORNING + 5 * MINUTE).durationSec).toBe(2700);
});

test('logging a set ends a pause', () => {
  const paused = at(START + 5 * MINUTE, squatThenBench(), { type: 'pause' });
  const workout = at(START + 8 * MINUTE, paused, ON_TARGET);
  expect(saved(workout, START + 13 * MINUTE).durationSec).toBe(600);
});

test('a warm-up is saved before the work, and adds no volume', () => {
  const session = saved(after(squatThenBench(), warmup, ON_TARGET));
  expect(session.lifts[0].sets.map(({ loadKg }) => loadKg)).toEqual([40, 80]);
  expect(sessionVolumeKg(session)).toBe(400);
});

test('a warm-up that is unticked is not saved', () => {
  expect(saved(after(squatThenBench(), warmup, warmup, ON_TARGET)).lifts[0].sets).toHaveLength(1);
});

test('an added lift has no target to fall short of', () => {
  const workout = after(workoutOf([]), { type: 'addLift', lift: planned('deadlift') }, ON_TARGET);
  expect(saved(workout).lifts[0].target).toBeUndefined();
});

test('a workout with no working set saves nothing', () => {
  expect(finishWorkout(after(squatThenBench(), warmup), START)).toEqual([]);
});

test('a workout ended for pain is saved with where it hurt, and on which lift', () => {
  const workout = after(squatThenBench(), ON_TARGET, {
    type: 'notePain',
    liftIndex: 0,
    area: 'knee',
  });
  expect(saved(workout)).toMatchObject({
    hurts: ['knee'],
    lifts: [{ hurt: true }, { hurt: undefined }],
  });
});
