import {
  bodiesOf,
  dayOf,
  DEFAULT_SETTINGS,
  historyOf,
  liftProgression,
  planCalendar,
  recordSteps,
  runProgression,
} from '@plimsoll/training';

import { aLift, aRun, aTrainee, aWorkout, longHistory } from '../../../../../../dev/sample';
import { travelTo } from '../../../../../../e2e/support/timeZone';
import { dateAxis, timeAxis } from '../charts/axes';
import { gridLayout } from '../program/gridLayout';
import { recordChart } from '../records/recordChart';
import { volumeChart, volumeRange } from '../volume/volumeChart';

const TODAY = '2027-01-07';
const tenYears = bodiesOf('session', longHistory(2080, TODAY, { runs: true }));
const runOn = (day, distanceKm) => aRun({ day, run: { distanceKm } });
const running = (sessions, weeks, { today = TODAY, units = DEFAULT_SETTINGS } = {}) =>
  volumeChart(volumeRange(historyOf(sessions), weeks, today), 'run', units);
const labelsOf = (from, to) => dateAxis(from, to, [0, 300]).ticks.map(({ label }) => label);

test('a run at 00:15 on Monday 2 March in Berlin counts in the week of 2 March', () => {
  travelTo('Europe/Berlin');
  const startedAt = Date.parse('2026-03-02T00:15+01:00');
  const { marks } = running([aRun({ day: dayOf(startedAt), startedAt })], 2, {
    today: '2026-03-04',
  });
  expect(marks).toMatchObject([
    { day: '2026-02-23', value: 0 },
    { day: '2026-03-02', value: 5 },
  ]);
});

test('the average leaves out this week, and the weeks before the first session', () => {
  const runs = [runOn('2026-12-14', 10), runOn('2026-12-28', 20), runOn('2027-01-04', 3)];
  expect(running(runs, 12).summary).toBe(
    'Weekly running distance over 12 weeks: 33 km in all, 10 km in an average week. Most: 20 km, Last week.',
  );
});

test('years of lifting before the first run do not drag the running average down', () => {
  const sessions = [
    aWorkout({ day: '2020-01-06' }),
    runOn('2026-12-21', 10),
    runOn('2026-12-28', 20),
  ];
  expect(running(sessions, 52).average).toBe('15');
});

test('a mile user reads miles', () => {
  const units = { weightUnit: 'lb', distanceUnit: 'mi' };
  expect(running([runOn(TODAY, 10)], 4, { units }).marks.at(-1).spoken).toBe('This week: 6.2 mi');
});

test('ten years are drawn as the average week of each quarter', () => {
  const { marks } = running(tenYears, Infinity);
  expect([marks.length, marks[1].name]).toEqual([41, 'Average week, Apr–Jun 2017']);
});

test("ten years of a lift are thinned to a point a quarter, and keep the record's", () => {
  const outings = liftProgression(historyOf(tenYears), 'back-squat');
  const shown = recordChart(outings, Infinity, TODAY, 'kg').marks.map(({ outing }) => outing);
  expect(shown).toHaveLength(41);
  expect(shown).toContain(recordSteps(outings).at(-1));
});

test('only the days that beat the record are its steps', () => {
  const sessions = [80, 75, 85, 85].map((loadKg, index) =>
    aWorkout({ day: `2026-12-0${index + 1}`, lifts: [aLift('back-squat', { loadKg })] }),
  );
  const steps = recordSteps(liftProgression(historyOf(sessions), 'back-squat'));
  expect(steps.map(({ day }) => day)).toEqual(['2026-12-01', '2026-12-03']);
});

test('the chart of a 5 km record leaves out shorter runs, and its best is the fastest', () => {
  const runs = [
    runOn('2027-01-01', 5),
    runOn('2027-01-02', 6),
    runOn('2027-01-03', 4),
    runOn('2027-01-04', 5),
  ];
  expect(recordChart(runProgression(historyOf(runs), 5), 4, TODAY, 'kg').summary).toBe(
    'Fastest time over 3 runs. First: 30:00 on 1 Jan. Latest: 30:00 on 4 Jan. Best: 25:00 on 2 Jan.',
  );
});

test('an axis of times is marked in round minutes, with the fastest at the top', () => {
  expect(timeAxis(1510, 2050).ticks).toEqual([
    { at: 0, label: '25:00' },
    { at: 62, label: '30:00' },
    { at: 124, label: '35:00' },
  ]);
});

test('the axis of ten years names years, in Los Angeles too', () => {
  travelTo('America/Los_Angeles');
  expect(labelsOf('2017-01-16', TODAY)).toEqual(['2018', '2020', '2022', '2024', '2026']);
});

test('the axis of a single day names that day', () => {
  expect(labelsOf(TODAY, TODAY)).toEqual(['7 Jan']);
});

test.each([2, 3, 4, 5, 6])('a program of %i days a week fills 8 rows of its grid', (days) => {
  const trainee = aTrainee({
    answers: { goal: 'hybrid', weekdays: [1, 2, 3, 4, 5, 6].slice(0, days) },
  });
  const { columns, weeks } = gridLayout(planCalendar(trainee, TODAY));
  const types = weeks.map(({ entries }) => entries.map(({ planned }) => planned.type));
  expect(columns).toHaveLength(days);
  expect(types).toEqual(Array(8).fill(columns.map(({ type }) => type)));
});
