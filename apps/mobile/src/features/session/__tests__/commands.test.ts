import { createFakeStorage } from '../../../../../../dev/fakes/storage';
import { onboarding, openStores } from '../../../store/__tests__/openStores';
import { ON_TARGET, squatThenBench, START } from '../../workout/__tests__/workouts';
import { handleCommand } from '../commands';

async function startWorkout() {
  const storage = createFakeStorage();
  const stores = await openStores(storage);
  await stores.records.save(onboarding);
  await stores.active.start(squatThenBench());
  const send = (turn, action) =>
    handleCommand(stores, { sessionId: 'workout-1', turn, action }, START);
  return { storage, send, workout: () => stores.active.state.getState().session };
}

test('one write logs the set and starts the rest', async () => {
  const { storage, send } = await startWorkout();
  const write = jest.spyOn(storage, 'setItem');
  await send(0, ON_TARGET);
  expect(write.mock.calls.map(([, value]) => JSON.parse(value))).toMatchObject([
    { restEndsAt: START + 90_000, lifts: [{ sets: [{ loadKg: 80 }] }, { sets: [] }] },
  ]);
});

test('a command that arrives twice logs one set', async () => {
  const { send, workout } = await startWorkout();
  await Promise.all([send(0, ON_TARGET), send(0, ON_TARGET)]);
  expect(workout().lifts[0].sets).toHaveLength(1);
});

test('a discard that was chosen before the latest set discards nothing', async () => {
  const { send, workout } = await startWorkout();
  await send(0, ON_TARGET);
  await send(0, { type: 'discard' });
  expect(workout().lifts[0].sets).toHaveLength(1);
});
