import { historyOf, sessionsBetween, sessionVolumeKg, totalsOf, weeklyTotals } from '..';
import { run, set, workout } from './sessions';

test('volume is reps × load over every set', () => {
  expect(sessionVolumeKg(workout('2027-01-07', [set(80, 5), set(80, 5), set(77.5, 4)]))).toBe(1110);
});

test('warm-ups add no volume', () => {
  expect(
    sessionVolumeKg(workout('2027-01-07', [set(20, 10, { warmup: true }), set(42.5, 8)])),
  ).toBe(340);
});

test('lifts and runs are totalled together', () => {
  expect(
    totalsOf([workout('2027-01-04', [set(60, 5), set(60, 5)]), run('2027-01-05', 5, 25)]),
  ).toEqual({ sessions: 2, sets: 2, volumeKg: 600, distanceKm: 5, durationSec: 3300 });
});

test('an abandoned workout adds its volume but is not a session done', () => {
  expect(totalsOf([{ ...workout('2027-01-04', [set(60, 5)]), state: 'abandoned' }])).toMatchObject({
    sessions: 0,
    volumeKg: 300,
  });
});

const weeklyKm = (sessions, from, to) =>
  weeklyTotals(historyOf(sessions), from, to).map(({ distanceKm }) => distanceKm);

test('a week starts on Monday', () => {
  expect(
    weeklyKm([run('2026-03-01', 8, 48), run('2026-03-02', 5, 30)], '2026-02-23', '2026-03-02'),
  ).toEqual([8, 5]);
});

test('a week across New Year is one week', () => {
  expect(
    weeklyKm([run('2026-12-29', 5, 30), run('2027-01-03', 8, 48)], '2026-12-28', '2026-12-28'),
  ).toEqual([13]);
});

test('a week off shows as zero', () => {
  expect(
    weeklyKm([run('2027-01-05', 5, 30), run('2027-01-19', 6, 36)], '2027-01-04', '2027-01-18'),
  ).toEqual([5, 0, 6]);
});

test('a span of days includes both of its ends, oldest first', () => {
  const history = historyOf(
    ['2027-01-03', '2026-12-30', '2027-01-02', '2026-12-29'].map((day) => run(day, 5, 30)),
  );
  expect(sessionsBetween(history, '2026-12-30', '2027-01-02').map(({ day }) => day)).toEqual([
    '2026-12-30',
    '2027-01-02',
  ]);
});
