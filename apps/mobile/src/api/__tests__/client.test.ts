import { createApi } from '../client';

const apiAnswering = (fetch) => createApi({ apiUrl: 'http://localhost', fetch });

afterEach(() => jest.useRealTimers());

test('a call gives up after 10 s with "Needs connection"', async () => {
  jest.useFakeTimers();
  const outcome = apiAnswering(() => new Promise(() => {}))('GET', '/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect((await outcome).message).toBe('Needs connection');
});

test("a hotel's login page is a missing connection, even with a 401", async () => {
  const api = apiAnswering(async () => new Response('<html>Log in</html>', { status: 401 }));
  await expect(api('GET', '/me')).rejects.toThrow('Needs connection');
});

test("a refusal carries the server's message", async () => {
  const api = apiAnswering(async () => Response.json({ message: 'Wrong code' }, { status: 400 }));
  await expect(api('POST', '/auth/verify', {})).rejects.toThrow('Wrong code');
});
