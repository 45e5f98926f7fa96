import { sharedStats } from '../sharedStats';

test('a partner’s workout that was logged without a duration does not claim 0 min', () => {
  const workout = { type: 'strength', sets: 3, volumeKg: 900, durationSec: 0 };
  const stats = sharedStats(workout, { weightUnit: 'kg', distanceUnit: 'km' });
  expect(stats.map(({ value }) => value)).toEqual(['900', '3', '–']);
});
