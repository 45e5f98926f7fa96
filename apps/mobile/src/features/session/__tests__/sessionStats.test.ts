import { aLift, aRun, aWorkout } from '../../../../../../dev/sample';
import { sessionStats } from '../sessionStats';

const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };

test('a run that still awaits its distance is not shown as 0 km', () => {
  const run = aRun({ durationSec: 1800, run: { distanceKm: 0, awaitsDistance: true } });
  expect(sessionStats(run, METRIC).map(({ value }) => value)).toEqual(['–', '30:00', '–']);
});

test('a lift that was only warmed up for is not counted as an exercise done', () => {
  const warmedUp = { exerciseId: 'back-squat', sets: [{ loadKg: 40, reps: 5, warmup: true }] };
  const workout = aWorkout({ lifts: [warmedUp, aLift('push-up', { loadKg: 0 })] });
  expect(sessionStats(workout, METRIC)[0]).toEqual({ label: 'Exercises', value: 1 });
});

test('a workout that was logged without a duration does not claim 0:00', () => {
  const workout = aWorkout({ durationSec: 0 });
  expect(sessionStats(workout, METRIC)[1]).toEqual({ label: 'Time', value: '–' });
});
