import { EventEmitter, once } from 'node:events';

import { listen } from '../listen';

test('closing answers the request under way, and takes no new one', async () => {
  const arrivals = new EventEmitter();
  const server = await listen((_req, res) => arrivals.emit('request', res), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.port}`;
  const underWay = fetch(url);
  const [response] = await once(arrivals, 'request');

  const closed = server.close();
  await expect(fetch(url)).rejects.toThrow('fetch failed');
  response.end('saved');

  expect(await (await underWay).text()).toBe('saved');
  await closed;
});
