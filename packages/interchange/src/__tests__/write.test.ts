import Papa from 'papaparse';

import { historyCsv, runGpx } from '..';
import { gpx, IMPERIAL, imported, METRIC, segment } from './fixtures';

const startedAt = new Date(2024, 2, 15, 18, 30).getTime();
const shared = {
  day: '2024-03-15',
  state: 'finished',
  startedAt,
  endedAt: startedAt + 1_800_000,
  durationSec: 1500,
};
const workout = {
  ...shared,
  type: 'strength',
  title: 'Legs, "heavy"',
  notes: 'Slept badly\nbut moved well',
  lifts: [
    {
      exerciseId: 'leg-curl',
      note: '-5 next time',
      sets: [
        { reps: 8, loadKg: 20, warmup: true },
        { reps: 5, loadKg: 11.25, rpe: 8.5 },
        { reps: 0, loadKg: 70 },
      ],
    },
    { exerciseId: 'plank', sets: [{ reps: 0, seconds: 45, loadKg: 0 }] },
  ],
};
const run = {
  ...shared,
  type: 'run',
  title: 'Long run',
  notes: 'Hot',
  run: { mode: 'treadmill', kind: 'long', distanceKm: 5.2, rpe: 4, hasRoute: false },
};

const csvOf = (session, units = METRIC) =>
  historyCsv({ sessions: [session], ownExercises: [] }, units);
const firstRowOf = async (session, units) =>
  Papa.parse(await csvOf(session, units), { header: true }).data[0];

test.each([workout, { ...workout, state: 'abandoned' }, run])(
  'a $state $type session imports back as it was',
  async (session) => {
    expect((await imported(await csvOf(session), { units: undefined })).sessions).toMatchObject([
      session,
    ]);
  },
);

test('135 lb is exported as 135 lb', async () => {
  const lifts = [{ exerciseId: 'bench-press', sets: [{ reps: 5, loadKg: 61.23497 }] }];
  expect(await firstRowOf({ ...workout, lifts }, IMPERIAL)).toMatchObject({
    exercise_title: 'Bench press',
    weight: '135',
    weight_unit: 'lb',
  });
});

describe.each(['=1+1', '+5 kg', '@home', '=A1\nsecond line', "'=quoted"])(
  'the note %j',
  (notes) => {
    test('stays text in a spreadsheet', async () => {
      expect((await firstRowOf({ ...workout, notes })).session_notes).toBe(`'${notes}`);
    });

    test('imports back as it was typed', async () => {
      expect((await imported(await csvOf({ ...workout, notes }))).sessions[0].notes).toBe(notes);
    });
  },
);

test('a run exported as GPX imports back with its pause', async () => {
  const { sessions, routes } = await imported(
    gpx(segment() + segment({ fromSec: 580, fromM: 1300 })),
  );
  const again = await imported(runGpx(sessions[0], routes[0]));
  expect(again.sessions).toMatchObject([
    { durationSec: 800, run: { distanceKm: expect.closeTo(2, 1) } },
  ]);
});

test('markup in a run’s title stays text', () => {
  expect(runGpx({ ...run, title: '<b>5k</b> & home' }, { stretches: [] })).toContain(
    '<name>&lt;b&gt;5k&lt;/b&gt; &amp; home</name>',
  );
});
