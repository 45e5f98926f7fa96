import { createFakeStorage } from '../../../../../../dev/fakes/storage';
import { aRun } from '../../../../../../dev/sample';
import { entryOf, openStores } from '../../../store/__tests__/openStores';
import { deleteSession, replaceSession, restoreSession } from '../sessionChanges';

const run = aRun({ id: 'old', day: '2027-01-04', run: { mode: 'outdoor', hasRoute: true } });
const moved = aRun({ id: 'new', day: '2026-12-30', run: run.run });
const routeOf = ({ id, day, startedAt }) => ({
  sessionId: id,
  day,
  stretches: [[{ lat: 51.5, lng: -0.1, t: startedAt }]],
});

async function aPhoneWithTheRun() {
  const stores = await openStores(createFakeStorage());
  await stores.records.save([entryOf(run), { kind: 'route', body: routeOf(run) }]);
  return stores;
}

test('a run moved to another day takes its route along', async () => {
  const { records, sessionIds } = await aPhoneWithTheRun();
  await replaceSession(records, run, moved);
  expect(sessionIds()).toEqual(['new']);
  expect(await records.readRoute('new')).toEqual(routeOf(moved));
  expect(await records.readRoute('old')).toBeNull();
});

test('a move that cannot be saved leaves the run where it was', async () => {
  const { records, sessionIds } = await aPhoneWithTheRun();
  await expect(replaceSession(records, run, { ...moved, durationSec: -1 })).rejects.toThrow(
    'Not saved',
  );
  expect(sessionIds()).toEqual(['old']);
  expect(await records.readRoute('old')).toEqual(routeOf(run));
});

test('deleting a run deletes its route', async () => {
  const { records } = await aPhoneWithTheRun();
  await deleteSession(records, run);
  expect(await records.readRoute('old')).toBeNull();
});

test('undoing a delete brings back the route too', async () => {
  const { records, sessionIds } = await aPhoneWithTheRun();
  await restoreSession(records, await deleteSession(records, run), 'again');
  expect(sessionIds()).toEqual(['again']);
  expect(await records.readRoute('again')).toEqual(routeOf({ ...run, id: 'again' }));
});
