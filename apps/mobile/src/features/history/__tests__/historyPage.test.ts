import { bodiesOf, dayOf, DEFAULT_SETTINGS, historyOf } from '@plimsoll/training';

import { aLift, aRun, aWorkout, longHistory } from '../../../../../../dev/sample';
import { travelTo } from '../../../../../../e2e/support/timeZone';
import { historyPage } from '../list/historyPage';

const today = '2027-01-07';
const pageOf = (sessions, options = {}) =>
  historyPage(historyOf(sessions), { today, units: DEFAULT_SETTINGS, ...options });
const daysOf = ({ weeks }) => weeks.map(({ rows }) => rows.map(({ session }) => session.day));
const aYear = bodiesOf('session', longHistory(208, today));

test('lifts and runs share a week, the latest first', () => {
  const [week] = pageOf([aWorkout({ day: '2026-12-28' }), aRun({ day: '2027-01-03' })]).weeks;
  expect(week).toMatchObject({
    title: 'Last week',
    totals: '900 kg · 5 km',
    rows: [{ when: 'Sun 3 Jan' }, { when: 'Mon 28 Dec' }],
  });
});

test('a page ends on a whole week', () => {
  const sessions = ['2026-12-21', '2026-12-30', '2027-01-02'].map((day) => aRun({ day }));
  expect(daysOf(pageOf(sessions, { sessions: 1 }))).toEqual([['2027-01-02', '2026-12-30']]);
});

test('asking for more reaches the very first session', () => {
  const page = pageOf(aYear, { sessions: 320 });
  expect([daysOf(page).flat().length, page.hasOlder]).toEqual([208, false]);
});

test('opening History reads no set of an older month', () => {
  const read = new Set();
  const watched = aYear.map((session) => ({
    ...session,
    get lifts() {
      read.add(session.day.slice(0, 7));
      return session.lifts;
    },
  }));
  pageOf(watched);
  expect([...read]).toEqual(['2027-01', '2026-12']);
});

test("going to a month starts at the whole of that month's last week", () => {
  const sessions = ['2019-12-30', '2020-01-02', '2020-01-06'].map((day) => aRun({ day }));
  expect(daysOf(pageOf(sessions, { until: '2019-12-31' }))).toEqual([['2020-01-02', '2019-12-30']]);
});

test('a workout of push-ups shows its sets, not 0 kg', () => {
  const pushUps = aWorkout({ lifts: [aLift('push-up', { loadKg: 0 })] });
  expect(pageOf([pushUps]).weeks[0].rows[0].figure).toEqual({ value: '3', unit: 'sets' });
});

test('a workout at 00:30 on 5 June in Kolkata stays on 5 June, in Los Angeles too', () => {
  travelTo('Asia/Kolkata');
  const startedAt = Date.parse('2026-06-05T00:30+05:30');
  const workout = aWorkout({ day: dayOf(startedAt), startedAt });
  travelTo('America/Los_Angeles');
  expect(pageOf([workout]).weeks[0].rows[0].when).toBe('Fri 5 Jun');
});
