import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { asRecord } from '../../../../dev/backend/asRecord';
import { createThrowAwayDatabase } from '../../../../dev/backend/database';
import { startDevServices } from '../../../../dev/backend/devServices';
import { createApp } from '../app';
import { listen } from '../http/listen';
import { createLog } from '../log';

const START = '2027-01-07T12:00:00Z';

export const anEmail = () => `${randomUUID()}@example.com`;

export { asRecord };

/**
 * Runs the real app for one test file, on a throw-away database and real SMTP. `replace` gives the
 * services to use in place of the dev ones. Set `backend.now` to move the clock for one test.
 */
export function setUpBackend({ replace = (_services) => ({}), options = {} } = {}) {
  const backend = {
    now: new Date(START),
    logLines: [],

    /** Each way of signing in gives a supertest agent with `user` and `save(...entries)`. */
    async signIn(email = anEmail()) {
      const request = { provider: 'google', idToken: `dev:${email}` };
      return phoneFor(await backend.api.post('/auth/social').send(request).expect(200));
    },

    async signInByMail(email = anEmail()) {
      await backend.api.post('/auth/email').send({ email }).expect(200);
      const request = { email, code: backend.mail.latestCode(email) };
      return phoneFor(await backend.api.post('/auth/verify').send(request).expect(200));
    },

    async signInMember(email = anEmail()) {
      const phone = await backend.signIn(email);
      await phone.post('/membership').send({ receipt: 'dev:2100-01-01T00:00:00Z' }).expect(200);
      return phone;
    },

    withToken: (token) => supertest.agent(backend.url).auth(token, { type: 'bearer' }),
  };

  function phoneFor({ body: { token, user } }) {
    const phone = backend.withToken(token);
    const save = (...entries) =>
      phone.put('/sync').send({ mark: null, records: entries.map((entry) => asRecord(entry)) });
    return Object.assign(phone, { user, token, save });
  }

  let database, dev, server;

  beforeAll(async () => {
    const log = createLog('info', { write: (line) => backend.logLines.push(line) });
    database = await createThrowAwayDatabase();
    dev = await startDevServices(database.url, log);

    const standard = { ...dev.services, clock: () => backend.now };
    const services = { ...standard, ...(await replace(standard)) };
    const app = createApp(services, options);
    server = await listen(app, 0, '127.0.0.1');

    const url = `http://127.0.0.1:${server.port}`;
    Object.assign(backend, { app, url, api: supertest(url), services, mail: dev.mail });
    Object.assign(backend, { pool: services.pool, databaseUrl: database.url });
  });

  afterEach(() => {
    backend.now = new Date(START);
  });

  afterAll(async () => {
    await server?.close();
    await dev?.stop();
    await database?.drop();
  });

  return backend;
}

export const atOnce = (count, request) =>
  Promise.all(Array.from({ length: count }, (_, index) => request(index)));
