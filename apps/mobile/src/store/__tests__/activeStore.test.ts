import { createFakeStorage } from '../../../../../dev/fakes/storage';
import { aWorkout } from '../../../../../dev/sample/builders';
import { entryOf, openStores } from './openStores';

const monday = { id: 'monday', day: '2027-01-04', sets: 0 };
const oneMoreSet = (session) => ({ ...session, sets: session.sets + 1 });

async function aSessionUnderWay() {
  const storage = createFakeStorage();
  const stores = await openStores(storage);
  await stores.active.start(monday);
  return { storage, ...stores, shown: () => stores.active.state.getState().session };
}

test('only one session is under way at a time', async () => {
  const { active } = await aSessionUnderWay();
  await expect(active.start({ ...monday, id: 'other' })).rejects.toThrow(
    'Finish your open session',
  );
});

test('two quick changes both count', async () => {
  const { active, shown } = await aSessionUnderWay();
  await Promise.all([active.update('monday', oneMoreSet), active.update('monday', oneMoreSet)]);
  expect(shown().sets).toBe(2);
});

test('a change shows only once it is written', async () => {
  const { storage, active, shown } = await aSessionUnderWay();
  storage.faults.diskFull = true;
  await expect(active.update('monday', oneMoreSet)).rejects.toThrow('Not saved');
  expect(shown().sets).toBe(0);
});

test('a late save of an abandoned session leaves the new one alone', async () => {
  const { active, shown } = await aSessionUnderWay();
  await Promise.all([
    active.end('monday', () => []),
    active.start({ ...monday, id: 'fresh' }),
    active.update('monday', oneMoreSet),
  ]);
  expect(shown()).toEqual({ id: 'fresh', day: '2027-01-04', sets: 0 });
});

test('a session that could not be written to history is still under way', async () => {
  const { storage, active, shown } = await aSessionUnderWay();
  storage.faults.diskFull = true;
  const finish = active.end('monday', () => [entryOf(aWorkout({ id: 'monday' }))]);
  await expect(finish).rejects.toThrow('Not saved');
  expect(shown()).toEqual(monday);
});

test('launch drops a session that its month already holds', async () => {
  const { storage, records } = await aSessionUnderWay();
  await records.save([entryOf(aWorkout({ id: 'monday' }))]);
  const { active } = await openStores(storage);
  expect(active.state.getState().session).toBeNull();
});
