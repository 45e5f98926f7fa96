import { keyOf, shiftDay } from '@plimsoll/training';

import { createFakeStorage } from '../../../../../dev/fakes/storage';
import { aLift, aWorkout } from '../../../../../dev/sample/builders';
import { entryOf, onboarding, openStores } from './openStores';

const first = entryOf(aWorkout({ id: 'first', day: '2027-01-04' }));
const second = entryOf(aWorkout({ id: 'second', day: '2027-01-06' }));

const dailyWorkouts = (count, overrides = {}) =>
  Array.from({ length: count }, (_, ago) =>
    entryOf(aWorkout({ day: shiftDay('2026-12-31', -ago), ...overrides })),
  );

async function aStoreWith(entries) {
  const storage = createFakeStorage();
  const stores = await openStores(storage);
  await stores.records.save(entries);
  return { storage, ...stores };
}

test('a saved workout is there after a restart', async () => {
  const { storage } = await aStoreWith([...onboarding, first]);
  expect((await openStores(storage)).sessionIds()).toEqual(['first']);
});

test("another user on the same phone sees none of the first user's training", async () => {
  const { storage } = await aStoreWith([...onboarding, first]);
  const { records } = await openStores(storage, 'other');
  expect(await records.readAll()).toEqual([]);
});

test('launch reads only the latest four months of a year', async () => {
  const { storage } = await aStoreWith([...onboarding, ...dailyWorkouts(365)]);
  const { records } = await openStores(storage);
  expect(records.state.getState().history).toHaveLength(4);
});

test('22,000 sets come back from a store that cannot read a row over 2 MB', async () => {
  const lifts = [aLift('back-squat', { sets: 20 })];
  const { storage } = await aStoreWith(dailyWorkouts(1100, { lifts, notes: 'n'.repeat(2000) }));
  const { records, sessionIds } = await openStores(storage);
  await records.loadHistory();
  expect(sessionIds()).toHaveLength(1100);
});

test('a workout that could not be written is not shown', async () => {
  const { storage, records, sessionIds } = await aStoreWith([first]);
  storage.faults.diskFull = true;
  await expect(records.save([second])).rejects.toThrow('Free some space');
  expect(sessionIds()).toEqual(['first']);
});

test('a failed read at launch is an error, not an empty account', async () => {
  const { storage } = await aStoreWith(onboarding);
  storage.faults.readsFail = true;
  await expect(openStores(storage)).rejects.toThrow('could not be read');
});

test('a month that cannot be read is never overwritten', async () => {
  const { storage, records } = await aStoreWith([]);
  storage.values.set('user/month/2027-01', '[{"kind":"sess');
  await expect(records.save([first])).rejects.toThrow('could not be read');
  expect(storage.values.get('user/month/2027-01')).toBe('[{"kind":"sess');
});

test('a deleted workout cannot be saved again under its id', async () => {
  const { records } = await aStoreWith([first]);
  await records.remove([keyOf(first)]);
  await expect(records.save([first])).rejects.toThrow('has been deleted');
});

test('an impossible value is refused with its field named', async () => {
  const { records } = await aStoreWith([]);
  const workout = aWorkout({ lifts: [aLift('back-squat', { reps: -1 })] });
  await expect(records.save([entryOf(workout)])).rejects.toThrow('reps');
});

test('every value is long enough for iOS to keep it in a file of its own', async () => {
  const { storage } = await aStoreWith([...onboarding, first]);
  const lengths = [...storage.values.values()].map((value) => value.length);
  expect(Math.min(...lengths)).toBe(1025);
});

test('training saved by a newer version is left alone', async () => {
  const storage = createFakeStorage(new Map([['user/index', '{"format":2}']]));
  await expect(openStores(storage)).rejects.toThrow('Update the app');
});
