import { aRun } from '../../../../../dev/sample/builders';
import { paceRange, raceEstimates, recentBest5kSec } from '..';

const TODAY = '2027-01-07';
const fiveKm = (durationSec: number, rpe: number, day = '2027-01-05') =>
  aRun({ day, durationSec, run: { distanceKm: 5, rpe } });
const bestOf = (sessions, recent5kSec?: number) =>
  recentBest5kSec({ profile: { recent5kSec }, sessions }, TODAY);

test('a 25:00 runner runs easy at 6:07 to 6:53', () => {
  expect(paceRange('easy', 1500)).toEqual({ fastest: 367, slowest: 413 });
});

test('a 25:00 runner runs repeats at 4:45 to 5:03', () => {
  expect(paceRange('fast', 1500)).toEqual({ fastest: 285, slowest: 303 });
});

test('there is no recent best without a time or a run', () => {
  expect(bestOf([])).toBeNull();
});

test('an easy run leaves a stated 5 km time as it is', () => {
  expect(bestOf([fiveKm(1800, 3)], 1500)).toBe(1500);
});

test('a faster 5 km replaces the stated time', () => {
  expect(bestOf([fiveKm(1440, 9)], 1500)).toBe(1440);
});

test('an all-out 5 km is taken at face value', () => {
  expect(bestOf([fiveKm(1440, 10)])).toBe(1440);
});

test.each([300, 390, 520])(
  'easy runs at %i s/km keep that pace in the middle of the range',
  (pace) => {
    const { fastest, slowest } = paceRange('easy', bestOf([fiveKm(5 * pace, 3)]));
    expect((fastest + slowest) / 2).toBe(pace);
  },
);

test('a run from last summer is not recent', () => {
  expect(bestOf([fiveKm(1440, 9, '2026-08-01')])).toBeNull();
});

test('a mistyped 5 km in three minutes is passed over', () => {
  expect(bestOf([fiveKm(180, 3)], 1500)).toBe(1500);
});

test.each([
  [1840, 3826],
  [1448, 3003],
  [1197, 2481],
])('a 5 km in %i s gives a 10 km within 1%% of %i s', (best5kSec, tenKmSec) => {
  const { seconds } = raceEstimates(best5kSec).find(({ name }) => name === '10 km');
  expect(Math.abs(seconds / tenKmSec - 1)).toBeLessThan(0.01);
});
