import { BODY_SCHEMAS, keyOf } from '@plimsoll/training';
import fc from 'fast-check';

import { importedBy, redoEntries } from '..';
import { gpx, hevyCsv, imported, segment, strongCsv } from './fixtures';

const TWO_DAYS = strongCsv(
  { 'Exercise Name': 'Zercher Squat' },
  { 'Exercise Name': 'Zercher Squat', Date: '2024-03-17 09:00:00' },
);

const shifted = (session, ms) => ({
  ...session,
  startedAt: session.startedAt + ms,
  endedAt: session.endedAt + ms,
});

test('importing twice adds nothing', async () => {
  const again = await imported(TWO_DAYS, { held: await imported(TWO_DAYS) });
  expect(again.entries).toEqual([]);
  expect(again.preview.repeats).toBe(2);
});

test('an interrupted import adds only the rest, under the same own exercise', async () => {
  const { sessions, ownExercises } = await imported(TWO_DAYS);
  const { entries } = await imported(TWO_DAYS, { held: { sessions: [sessions[0]], ownExercises } });
  expect(entries).toMatchObject([
    { body: { day: '2024-03-17', lifts: [{ exerciseId: ownExercises[0].id }] } },
  ]);
});

test('a workout that moved from Strong to Hevy is a repeat', async () => {
  expect((await imported(hevyCsv({}), { held: await imported(strongCsv({})) })).entries).toEqual(
    [],
  );
});

test('importing again in another time zone adds nothing', async () => {
  const first = await imported(TWO_DAYS);
  const sessions = first.sessions.map((session) => shifted(session, 5.5 * 3_600_000));
  expect((await imported(TWO_DAYS, { held: { ...first, sessions } })).entries).toEqual([]);
});

test('a second workout on the same day is new', async () => {
  const morning = strongCsv({ Date: '2024-03-15 07:30:00', Duration: '40m' });
  expect((await imported(morning, { held: await imported(strongCsv({})) })).preview.workouts).toBe(
    1,
  );
});

test('a watch’s file of a run that the phone recorded is a repeat', async () => {
  const text = gpx(segment());
  const held = {
    sessions: [shifted((await imported(text)).sessions[0], 90_000)],
    ownExercises: [],
  };
  expect((await imported(text, { held })).entries).toEqual([]);
});

test('undoing an import takes its sessions and own exercises', async () => {
  const { importId, sessions, ownExercises } = await imported(TWO_DAYS);
  expect(importedBy(importId, { sessions, ownExercises })).toEqual({ sessions, ownExercises });
});

test('undo spares an own exercise that has been swapped into the plan', async () => {
  const first = await imported(TWO_DAYS);
  expect(importedBy(first.importId, first, [first.ownExercises[0].id]).ownExercises).toEqual([]);
});

test('a redo gives new ids, and its lifts follow their exercise’s', async () => {
  const ids = ['a', 'b', 'c'];
  const redone = redoEntries((await imported(TWO_DAYS)).entries, () => ids.shift());
  expect(redone.map(({ body }) => body)).toMatchObject([
    { id: 'a', name: 'Zercher Squat' },
    { id: 'b', lifts: [{ exerciseId: 'a' }] },
    { id: 'c', lifts: [{ exerciseId: 'a' }] },
  ]);
});

test('a redone run keeps its route', async () => {
  const redone = redoEntries((await imported(gpx(segment()))).entries, () => 'new');
  expect(redone).toMatchObject([{ body: { sessionId: 'new' } }, { body: { id: 'new' } }]);
});

test('undo spares a session logged since, and the own exercise that it uses', async () => {
  const { importId, sessions, ownExercises } = await imported(TWO_DAYS);
  const held = { sessions: [sessions[0], { ...sessions[1], importId: undefined }], ownExercises };
  expect(importedBy(importId, held)).toEqual({ sessions: [sessions[0]], ownExercises: [] });
});

test('importing a file again uses no id that the undo deleted', async () => {
  const entries = [...(await imported(TWO_DAYS)).entries, ...(await imported(TWO_DAYS)).entries];
  expect(new Set(entries.map((entry) => keyOf(entry).id)).size).toBe(6);
});

test('whatever the cells hold, every entry passes its schema unchanged', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\uD83D', `x${'💪'.repeat(3000)}`),
  );
  const number = fc.oneof(fc.nat(12), fc.nat(9000), fc.constant(0), fc.double());
  const row = fc.record(
    {
      Date: fc.oneof(
        text,
        fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
      ),
      'Workout Name': text,
      Duration: fc.oneof(number, text),
      'Exercise Name': fc.oneof(text, fc.constantFrom('Running', 'Plank')),
      Weight: number,
      Reps: number,
      Distance: number,
      Seconds: number,
      Notes: text,
      'Workout Notes': text,
      RPE: number,
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (rows) => {
      const { entries } = await imported(strongCsv({}, ...rows));
      for (const { kind, body } of entries) expect(BODY_SCHEMAS[kind].parse(body)).toEqual(body);
    }),
    { seed: 9, numRuns: 300 },
  );
});
