import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';

import { createThrowAwayDatabase } from '../../../../dev/backend/database';
import { startMailCatcher } from '../../../../dev/backend/mailCatcher';
import { startReleaseServer } from '../../../../dev/backend/releaseServer';

const EMAIL = 'member@example.com';

let database, mail, server, api, phone;

beforeAll(async () => {
  [database, mail] = await Promise.all([createThrowAwayDatabase(), startMailCatcher()]);
  server = await startReleaseServer(database.url, mail.url);
  api = supertest(server.url);

  await api.post('/auth/email').send({ email: EMAIL }).expect(200);
  const code = mail.latestCode(EMAIL);
  const { body } = await api.post('/auth/verify').send({ email: EMAIL, code }).expect(200);
  phone = supertest.agent(server.url).auth(body.token, { type: 'bearer' });
});

afterAll(async () => {
  await server?.stop('SIGKILL');
  await Promise.all([mail?.close(), database?.drop()]);
});

test('four settings and an empty database give a healthy server', async () => {
  expect((await api.get('/health')).body).toEqual({ status: 'ok' });
});

test('it takes no dev sign-in', async () => {
  const reply = await api
    .post('/auth/social')
    .send({ provider: 'google', idToken: `dev:${EMAIL}` });
  expect(reply.body.code).toBe('provider_unavailable');
});

test('it takes no dev receipt', async () => {
  const reply = await phone.post('/membership').send({ receipt: 'dev:2100-01-01T00:00:00Z' });
  expect(reply.body.code).toBe('purchase_refused');
});

test('it has no dev inbox', async () => {
  expect((await api.get('/dev/inbox').query({ email: EMAIL })).status).toBe(404);
});

test('the operator’s command grants a membership', async () => {
  await promisify(execFile)('npm', ['run', 'grant', '--', 'Member@example.com', '2100-12-31'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, DATABASE_URL: database.url },
  });

  expect((await phone.get('/me')).body).toMatchObject({
    entitlementActive: true,
    entitlementExpiresAt: '2100-12-31T23:59:59.000Z',
  });
});

test('it stops cleanly when asked to', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
});
