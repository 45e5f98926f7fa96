import { historyOf, loadTrend } from '..';
import { run, set, workout } from './sessions';

const TODAY = '2027-01-28';
const trendOf = (...sessions) => loadTrend(historyOf(sessions), TODAY);
const lifted = (day, volumeKg) => workout(day, [set(volumeKg / 10, 10)]);

test('the four bars are the last 28 days, seven at a time', () => {
  const { strength } = trendOf(
    lifted('2026-12-31', 900),
    lifted('2027-01-01', 100),
    lifted('2027-01-21', 200),
    lifted('2027-01-22', 300),
    lifted(TODAY, 400),
  );
  expect(strength.bars).toEqual([
    { from: '2027-01-01', to: '2027-01-07', load: 100 },
    { from: '2027-01-08', to: '2027-01-14', load: 0 },
    { from: '2027-01-15', to: '2027-01-21', load: 200 },
    { from: '2027-01-22', to: '2027-01-28', load: 700 },
  ]);
});

test.each([
  [800, 0.8, '20% lighter than'],
  [1000, 1, 'level with'],
  [1500, 1.5, '50% heavier than'],
])('%i kg of the last 4,000 is a ratio of %f', (lastWeekKg, ratio, words) => {
  const { strength } = trendOf(lifted('2027-01-01', 4000 - lastWeekKg), lifted(TODAY, lastWeekKg));
  expect(strength).toMatchObject({
    ratio,
    sentence: `Your last 7 days of lifting were ${words} your usual week.`,
  });
});

test('after 27 days the baseline is still building', () => {
  expect(trendOf(lifted('2027-01-02', 1000)).strength).toMatchObject({
    baselineBuilding: true,
    ratio: null,
    sentence: 'Your baseline is building: 1 day to go.',
  });
});

test('a year of lifting is no baseline for running', () => {
  expect(trendOf(lifted('2026-01-01', 1000)).run.sentence).toBe(
    'Your baseline starts building with your first run.',
  );
});

test("a run's load is minutes × effort", () => {
  expect(trendOf(run(TODAY, 5, 30, { rpe: 6 }), lifted('2027-01-27', 1000)).run.lastSevenDays).toBe(
    180,
  );
});

test.each([
  ['easy', 90],
  ['long', 120],
  ['interval', 210],
])('a 30-minute %s run with no effort given counts %i', (kind, load) => {
  expect(trendOf(run(TODAY, 5, 30, { kind })).run.lastSevenDays).toBe(load);
});

test('a month of push-ups gives no ratio, rather than NaN', () => {
  const { strength } = trendOf(workout('2027-01-01', [set(0, 12)]), workout(TODAY, [set(0, 12)]));
  expect(strength).toMatchObject({ ratio: null, sentence: 'No lifting load in the last 28 days.' });
});

test('sets from an abandoned workout count as load', () => {
  expect(trendOf({ ...lifted(TODAY, 500), state: 'abandoned' }).strength.lastSevenDays).toBe(500);
});
