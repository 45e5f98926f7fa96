import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BODY_SCHEMAS } from '@plimsoll/training';
import { Client } from 'pg';

import { createApp } from '../../apps/backend/src/app';
import { listen } from '../../apps/backend/src/http/listen';
import { createLog } from '../../apps/backend/src/log';
import { createThrowAwayDatabase } from '../../dev/backend/database';
import { startDevServices } from '../../dev/backend/devServices';
import { mount } from './support/disk';
import { aBarePhone, aSyncedPhone } from './support/phone';
import { aProcess } from './support/process';
import { describeTraining, send, sessionsOn } from './support/training';

// Trainees' data is in these formats. If a test here fails, mend the code and leave the files be.
const saved = (name) => readFileSync(path.join(__dirname, 'version1', name), 'utf8');

const PADDED_LENGTH = 1025;
const SYNCED = [
  'Easy run 2026-12-29, no route',
  'Full body B 2026-12-31, 2 sets',
  'Free run 2027-01-02, with route',
].join(' + ');
const UNSENT = 'Workout 2027-01-03, 3 sets';

let database, backend, server, network;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client.query(saved('database.sql')).finally(() => client.end());

  backend = await startDevServices(database.url, createLog('error'));
  server = await listen(createApp(backend.services), 0, '127.0.0.1');
  network = { apiUrl: `http://127.0.0.1:${server.port}` };
});

afterAll(async () => {
  await server?.close();
  await backend?.stop();
  await database?.drop();
});

/** A lifter is signed in, with a workout open. A runner signed out earlier, with a run open. */
async function theOldPhone() {
  const { token, storage } = JSON.parse(saved('phone.json'));
  const phone = aBarePhone({ network });
  const disk = mount(phone.disk, aProcess().io);
  for (const [key, value] of Object.entries(storage)) {
    await disk.setItem(key, JSON.stringify(value).padEnd(PADDED_LENGTH));
  }
  await phone.fakes.tokenStore.write(token);
  await phone.launch();
  return phone;
}

async function validKindsOn({ records }) {
  const live = (await records.readAll()).filter(({ body }) => body !== null);
  for (const { kind, body } of live) BODY_SCHEMAS[kind].parse(body);
  return new Set(live.map(({ kind }) => kind)).size;
}

describe("the first version's phone store", () => {
  test('opens with all of its training', async () => {
    expect(await describeTraining(await theOldPhone())).toBe(
      `${SYNCED} + ${UNSENT} + open workout, 2 sets`,
    );
  });

  test('holds twelve kinds of record, all still valid', async () => {
    expect(await validKindsOn(await theOldPhone())).toBe(12);
  });

  test('remembers what was deleted', async () => {
    const { records } = await theOldPhone();
    expect(await records.find({ kind: 'session', id: 'deleted', day: '2027-01-02' })).toMatchObject(
      { body: null },
    );
  });

  test('lets the open workout be finished', async () => {
    const phone = await theOldPhone();
    await send(phone, 'logSet');
    await send(phone, 'finish');
    expect(await describeTraining(phone)).toBe(`${SYNCED} + ${UNSENT} + Squats 2027-01-04, 3 sets`);
  });

  test('lets the open run be finished', async () => {
    const phone = await theOldPhone();
    phone.disk.manifest.delete('account');
    phone.email = 'runner@example.com';
    phone.fakes.clock.set(Date.parse('2027-01-04T07:04:30Z'));
    await phone.launch().then(phone.signIn);
    await send(phone, 'finish');
    expect(await sessionsOn(phone)).toMatchObject([
      { durationSec: 270, run: { distanceKm: expect.closeTo(0.9, 1), hasRoute: true } },
    ]);
  });
});

describe("the first version's database", () => {
  const aNewPhone = () => aSyncedPhone({ network, email: 'lifter@example.com' });

  test("takes the old phone's unsent work, and gives a new phone all the training", async () => {
    await (await theOldPhone()).sync();
    expect(await describeTraining(await aNewPhone())).toBe(`${SYNCED} + ${UNSENT}`);
  });

  test('holds twelve kinds of record, all still valid', async () => {
    expect(await validKindsOn(await aNewPhone())).toBe(12);
  });

  test('keeps the membership, the talk with the coach, the partner and their cheer', async () => {
    const { account } = await theOldPhone();
    expect(await account.api('GET', '/export?only=server')).toMatchObject({
      user: { email: 'lifter@example.com', entitlementActive: true },
      coachMessages: [{ text: 'What does RPE mean?' }, { text: expect.any(String) }],
      partnerName: 'Lifter',
      partnerships: [{ state: 'active' }],
      cheers: [{ sessionId: 'planned-workout' }],
    });
  });
});
