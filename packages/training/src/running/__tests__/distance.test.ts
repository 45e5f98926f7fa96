import fc from 'fast-check';

import { block, displaced, fixesOf } from '../../../../../dev/routes';
import { measureStretches, type Fix } from '..';

const kilometre = fixesOf({ metres: 1000 });
const kmOf = (...stretches: Fix[][]) => measureStretches(stretches).distanceKm;

function spoiled(from: number, count: number, spoil: (fix: Fix) => Fix, fixes = kilometre) {
  return fixes.map((fix, i) => (i >= from && i < from + count ? spoil(fix) : fix));
}
const eastBy = (x: number) => (fix: Fix) => displaced(fix, { x, y: 0 });

test('a kilometre in five minutes measures just that', () => {
  expect(measureStretches([kilometre])).toMatchObject({ distanceKm: 1, durationSec: 300 });
});

test.each([200, 250, 300, 500])('300 m north then 400 m east is 700 m at %i s/km', (secPerKm) => {
  expect(kmOf(fixesOf({ metres: 700, course: block(300, 400), secPerKm }))).toBe(0.7);
});

test('an out-and-back counts the whole way to the turn', () => {
  expect(kmOf(fixesOf({ metres: 1020, course: block(510, 0) }))).toBe(1.02);
});

test('a run across the date line measures like any other', () => {
  const origin = { lat: -16.8, lng: 179.999 };
  expect(kmOf(fixesOf({ metres: 700, course: block(300, 400), origin }))).toBe(0.7);
});

test.each([0, 150, 300])(
  'a fix at (0, 0) in second %i adds no distance and no record',
  (second) => {
    const run = measureStretches([spoiled(second, 1, (fix) => ({ ...fix, lat: 0, lng: 0 }))]);
    expect(run.distanceKm.toFixed(2)).toBe('1.00');
    expect(run.measured.bestEfforts).toEqual([{ distanceKm: 1, seconds: 300 }]);
  },
);

test.each([31, null, 0, -1, NaN])('fixes with an accuracy of %p are dropped', (accuracy) => {
  expect(kmOf(kilometre.map((fix) => ({ ...fix, accuracy })))).toBe(0);
});

test('fixes with an accuracy of 30 m are kept', () => {
  expect(kmOf(fixesOf({ metres: 1000, accuracy: 30 }))).toBe(1);
});

test('a file that states no accuracy is measured', () => {
  const fixes = kilometre.map(({ lat, lng, t }) => ({ lat, lng, t }));
  expect(measureStretches([fixes]).distanceKm).toBe(1);
});

test('a minute of wild fixes, anywhere in the run, adds nothing and costs a few metres', () => {
  const offsets = fc.integer({ min: 80, max: 50_000 });
  fc.assert(
    fc.property(fc.nat(300), fc.integer({ min: 1, max: 60 }), offsets, (from, count, offset) => {
      const km = kmOf(spoiled(from, count, eastBy(offset)));
      expect(km).toBeLessThanOrEqual(1);
      expect(km).toBeGreaterThan(0.97);
    }),
    { seed: 1, numRuns: 80 },
  );
});

test('a wild fix adds nothing where fixes come ten seconds apart', () => {
  expect(kmOf(spoiled(12, 1, eastBy(80), fixesOf({ metres: 1000, everySec: 10 })))).toBe(1);
});

test('a wild start is not drawn on the route', () => {
  const { stretches } = measureStretches([spoiled(0, 3, eastBy(900))]);
  expect(stretches.flat().map(({ lng }) => lng)).toEqual([-0.275, -0.275]);
});

test('a position that freezes for 20 seconds loses no distance', () => {
  expect(kmOf(spoiled(100, 20, ({ t }) => ({ ...kilometre[100], t })))).toBe(1);
});

test('two minutes in a tunnel count as the straight line through it', () => {
  expect(kmOf([...kilometre.slice(0, 100), ...kilometre.slice(220)])).toBe(1);
});

test('a wild first fix out of a tunnel adds nothing', () => {
  expect(kmOf([...kilometre.slice(0, 100), ...spoiled(220, 1, eastBy(300)).slice(220)])).toBe(1);
});

test('a recording without fixes is an empty run', () => {
  expect(measureStretches([[], []])).toMatchObject({
    distanceKm: 0,
    durationSec: 0,
    stretches: [],
  });
});
