import { gzipSync } from 'node:zlib';

import { aWorkout } from '../../../../../dev/sample';
import { atOnce, setUpBackend } from '../../__tests__/testBackend';
import { createRateLimiter, RATE_LIMITS } from '../rateLimiter';

const backend = setUpBackend({
  options: { proxyHops: 1 },
  replace: ({ pool }) => ({
    limiter: createRateLimiter(pool, {
      ...RATE_LIMITS,
      signInsPerIp: { points: 30, duration: 60 },
      requestsPerUser: { points: 5, duration: 60 },
    }),
    mailer: { send: ({ to }) => Promise.reject(new Error(`550 No mailbox\n    at ${to}`)) },
    verifyPurchase: (receipt) => Promise.reject(new Error(`Cannot read ${receipt}`)),
  }),
});

describe('bad input is refused by name', () => {
  const nested = (levels) => '['.repeat(levels) + ']'.repeat(levels);

  test.each([
    ['broken JSON', '{"mark":', 400, 'invalid_json'],
    ['more than 1 MB', JSON.stringify({ records: ['x'.repeat(1024 * 1024)] }), 413, 'too_large'],
    ['17 levels of nesting', `{"records":${nested(16)}}`, 400, 'too_deep'],
    ['100,000 levels of nesting', `{"records":${nested(100_000)}}`, 400, 'too_deep'],
    ['2,501 records', JSON.stringify({ records: Array(2501).fill(0) }), 400, 'invalid_request'],
    ['no records', '{}', 400, 'invalid_request'],
  ])('%s', async (_name, body, status, code) => {
    const phone = await backend.signIn();
    const reply = await phone.put('/sync').type('json').send(body);
    expect([reply.status, reply.body.code]).toEqual([status, code]);
  });

  test('a small body that unpacks to more than 1 MB', async () => {
    const reply = await fetch(`${backend.url}/auth/email`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(' '.repeat(2_000_000)),
    });
    expect(reply.status).toBe(413);
  });

  test('a body that is not sent as JSON', async () => {
    const reply = await backend.api.post('/auth/email').type('text').send('a@example.com');
    expect(reply.body.message).toBe('Send a body of type application/json.');
  });

  test.each([
    '/sync?after=-1',
    '/sync?after=x',
    '/sync?mark=%00',
    '/partners/feed?before=x',
    '/partners/%E0',
  ])('the address %s', async (url) => {
    const phone = await backend.signIn();
    expect((await phone.get(url)).body.code).toBe('invalid_request');
  });
});

describe('rate limits', () => {
  const signInFrom = (forwardedFor) =>
    backend.api.post('/auth/verify').set('X-Forwarded-For', forwardedFor).send({});

  test('one user’s flood stops no one else', async () => {
    const [flooder, other] = await atOnce(2, () => backend.signIn());
    await atOnce(5, () => flooder.get('/me').expect(200));

    await flooder.get('/me').expect(429).expect('Retry-After', /^\d+$/);

    expect((await other.get('/me')).status).toBe(200);
  });

  test('behind a proxy, the address that counts is the one that the proxy saw', async () => {
    await atOnce(30, (index) => signInFrom(`198.51.100.${index}, 203.0.113.1`).expect(400));

    expect((await signInFrom('203.0.113.1')).status).toBe(429);
    expect((await signInFrom('203.0.113.2')).status).toBe(400);
  });
});

describe('the log', () => {
  const linesOf = ({ body }) =>
    backend.logLines
      .map((line) => JSON.parse(line))
      .filter((line) => line.requestId === body.requestId);

  test('an error’s request id finds its line', async () => {
    const reply = await backend.api.get('/nowhere');
    expect(linesOf(reply)).toMatchObject([{ method: 'GET', status: 404 }]);
  });

  test('an unexpected error tells the log where, and the sender nothing', async () => {
    const phone = await backend.signIn();

    const reply = await phone.post('/membership').send({ receipt: 'r' });

    expect(reply.body.message).toBe('Something went wrong on our side. Try again.');
    expect(linesOf(reply)[0].failure.frames[0]).toContain('requests.test.ts');
  });

  test('it holds no address, token or note, even when things fail', async () => {
    const phone = await backend.signIn('secret@example.com');
    await phone.save({ kind: 'session', body: aWorkout({ notes: 'secret' }) }).expect(200);
    await phone.post('/membership').send({ receipt: 'secret' }).expect(500);
    await phone.get('/secret?mark=secret').expect(404);
    await backend.api.post('/auth/email').send({ email: 'secret@example.com' }).expect(503);

    expect(backend.logLines.join()).not.toMatch(
      new RegExp(`secret|127\\.0\\.0\\.1|${phone.token}`),
    );
  });
});
