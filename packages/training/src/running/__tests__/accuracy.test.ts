import {
  athleticsTrack,
  block,
  fixesOf,
  parkLoop,
  withDrift,
  withJumps,
  withScatter,
} from '../../../../../dev/routes';
import { measureStretches } from '..';

describe.each([
  ['a park', parkLoop(2)],
  ['a track', athleticsTrack],
  ['a city block', block(80, 160)],
])('5 km round %s', (_, course) => {
  const clean = fixesOf({ metres: 5000, course, stop: { atM: 2500, seconds: 300 } });

  test.each([1, 2, 3])('is within 1%% through drift, a stop and jumps (seed %i)', (seed) => {
    const { distanceKm } = measureStretches([withJumps(withDrift(clean, seed), seed)]);
    expect(Math.abs(distanceKm - 5)).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  { driftM: 4, accuracy: 3 },
  { driftM: 4, accuracy: 6 },
  { driftM: 10, accuracy: 25 },
])(
  'five minutes standing in $driftM m of drift, reported as $accuracy m, adds nothing',
  ({ driftM, accuracy }) => {
    const standing = fixesOf({ metres: 0, accuracy, stop: { atM: 0, seconds: 300 } });
    const stretches = [1, 2, 3, 4, 5].map((seed) => withDrift(standing, seed, driftM));
    expect(measureStretches(stretches).distanceKm).toBe(0);
  },
);

test('a receiver that scatters every fix by 2 m still measures 5 km within 1%', () => {
  const clean = fixesOf({ metres: 5000, course: parkLoop(2) });
  const { distanceKm } = measureStretches([withScatter(clean, 1, 2)]);
  expect(Math.abs(distanceKm - 5)).toBeLessThanOrEqual(0.05);
});

test('5 km round a city block, with a fix every ten seconds, is within 2.5%', () => {
  const sparse = fixesOf({ metres: 5000, course: block(80, 160), secPerKm: 330, everySec: 10 });
  expect(Math.abs(measureStretches([sparse]).distanceKm - 5)).toBeLessThanOrEqual(0.125);
});
