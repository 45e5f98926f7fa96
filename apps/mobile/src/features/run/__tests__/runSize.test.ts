import { correctRun, isBelievable, splitRows } from '@plimsoll/training';

import { aRun } from '../../../../../../dev/sample';
import { runSizeFieldsOf, runSizeSchema } from '../summary/runSizeFields';

const measured = { splits: { km: [300, 330], mi: [501] }, bestEfforts: [] };
const recorded = aRun({ durationSec: 780, run: { distanceKm: 2.503, hasRoute: true, measured } });

const read = (fields, unit = 'km') =>
  runSizeSchema(recorded, unit).safeParse({ ...runSizeFieldsOf(recorded, unit), ...fields });

test('a distance can be typed with a decimal comma', () => {
  expect(read({ distance: '5,25' }).data.distanceKm).toBe(5.25);
});

test('miles are stored as kilometres', () => {
  expect(read({ distance: '3' }, 'mi').data.distanceKm).toBe(4.828032);
});

test.each([
  [{ distance: '5..2' }, 'Type a distance, such as 5.2'],
  [{ distance: '5200' }, 'At most 500 km'],
  [{ time: '25.7' }, 'Type a time, such as 25.30 for 25:30'],
])('%j is refused with its reason', (fields, message) => {
  expect(read(fields).error.issues[0].message).toBe(message);
});

test.each(['km', 'mi'])('fields left as they were shown in %s change nothing', (unit) => {
  expect(correctRun(recorded, read({}, unit).data)).toBe(recorded);
});

test('a corrected run keeps its route and loses its splits', () => {
  const corrected = correctRun(recorded, { distanceKm: 2.8, durationSec: 780 });
  expect([corrected.run.hasRoute, splitRows(corrected, 'km')]).toEqual([true, []]);
});

test('the last split is what is left, at its own pace', () => {
  expect(splitRows(recorded, 'km').at(-1)).toEqual({ mark: 0.5, secPerKm: expect.closeTo(298, 0) });
});

test.each([
  [5.2, true],
  [52, false],
  [0.52, false],
])('%d km in half an hour is believable: %s', (distanceKm, believable) => {
  expect(isBelievable({ distanceKm, durationSec: 1800 })).toBe(believable);
});
