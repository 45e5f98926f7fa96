import { createFakes } from '../../../../../dev/fakes';
import { aWorkout } from '../../../../../dev/sample/builders';
import { createCredentials } from '../../auth/credentials';
import { createApp } from '../../context/createApp';
import { entryOf } from '../../store/__tests__/openStores';

const NOTHING_NEW = { mark: null, rejected: [], records: [], cursor: 0, more: false };

const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let app;
beforeEach(() => void jest.useFakeTimers({ now: 0 }));
afterEach(async () => {
  await (await app.account()).close();
  app.queryClient.unmount();
  jest.useRealTimers();
});

/** A synced app, and a note of each push that reaches its server. */
async function launch() {
  const server = { isDown: false, pushes: [], pulls: 0 };
  async function fetch(_url, { method, body }) {
    if (method === 'GET') server.pulls += 1;
    else
      server.pushes.push({
        second: Date.now() / 1000,
        ids: JSON.parse(body).records.map(({ id }) => id),
      });
    if (server.isDown) throw new Error('Network request failed');
    return { ok: true, status: 200, json: async () => NOTHING_NEW };
  }
  const phone = createFakes({ apiUrl: '', fetch });
  await createCredentials(phone).save({ token: 'token', user: { id: 'user' } });
  app = createApp(phone);
  const { records } = await app.account();
  await wait(0);
  return { phone, server, save: (...workouts) => records.save(workouts.map(entryOf)) };
}

test('a saved workout is sent at once', async () => {
  const { server, save } = await launch();
  await save(aWorkout({ id: 'x' }));
  await wait(0);
  expect(server.pushes).toEqual([{ second: 0, ids: ['x'] }]);
});

test('the wait between tries doubles, up to 30 seconds', async () => {
  const { server, save } = await launch();
  server.isDown = true;
  await save(aWorkout());
  await wait(100);
  expect(server.pushes.map(({ second }) => second)).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a workout saved offline is sent on reconnecting', async () => {
  const { phone, server, save } = await launch();
  phone.network.online.setState(false);
  await save(aWorkout({ id: 'x' }));
  await wait(60);
  phone.network.online.setState(true);
  await wait(0);
  expect(server.pushes).toEqual([{ second: 60, ids: ['x'] }]);
});

test('coming back to the app fetches what other phones have done', async () => {
  const { phone, server } = await launch();
  phone.device.foreground.setState(false);
  phone.device.foreground.setState(true);
  await wait(0);
  expect(server.pulls).toBe(2);
});

test('a save that fails half-way still sends the half that was written', async () => {
  const { phone, server, save } = await launch();
  phone.storage.values.set('user/month/2026-12', '[{"kind":"sess');
  const saving = save(aWorkout({ id: 'written' }), aWorkout({ id: 'refused', day: '2026-12-28' }));
  await expect(saving).rejects.toThrow('could not be read');
  await wait(0);
  expect(server.pushes).toEqual([{ second: 0, ids: ['written'] }]);
});
