import { readImport } from '@plimsoll/interchange';
import { createApp } from '@plimsoll/mobile/src/context/createApp';
import { heldIn } from '@plimsoll/mobile/src/features/import/held';
import { saveImport } from '@plimsoll/mobile/src/features/import/saveImport';
import { DEFAULT_SETTINGS, instantOn, nextSession, prescribe } from '@plimsoll/training';

import { aRun, aTrainee, entriesOf } from '../dev/sample';
import { strongExport } from '../dev/sample/strongExport';
import { aFile, strongCsv } from '../packages/interchange/src/__tests__/fixtures';
import { aSignedInPhone, MONDAY } from './support/phones';

const RUNS_IN_FOUR_MONTHS = ['2026-10-05', '2026-11-02', '2026-12-07', '2027-01-02'].map((day) =>
  aRun({ day }),
);

function synced({ sync }) {
  return new Promise((resolve) => {
    const check = () => sync.state.getState().syncing || resolve();
    sync.state.subscribe(check);
    check();
  });
}

/** Runs the app without its screens, until `task` and the sync that follows are done. */
async function withApp(phone, task) {
  const app = createApp(phone);
  const account = await app.account();
  try {
    return await task(account);
  } finally {
    await synced(account);
    await account.close();
    app.queryClient.unmount();
    app.queryClient.clear();
  }
}

async function importOn(phone, text) {
  const options = { now: phone.clock.now(), units: DEFAULT_SETTINGS };
  const { findings } = await readImport([aFile(text)], options);
  const confirmed = { findings, importId: phone.newId(), newId: phone.newId, plannedRuns: [] };
  // Waiting between months gives a sync that starts too early the time to run.
  await withApp(phone, (account) => saveImport(account, confirmed, () => synced(account)));
}

/** The pages that are read before the first screen can show. */
function readAtLaunch(phone) {
  const read = [];
  function getItem(key) {
    read.push(key);
    return phone.storage.getItem(key);
  }
  return withApp({ ...phone, storage: { ...phone.storage, getItem } }, () => [...read]);
}

async function setsOn(phone) {
  const { sessions } = await withApp(phone, ({ records }) => heldIn(records));
  return sessions.flatMap(({ lifts = [] }) => lifts).flatMap(({ sets }) => sets).length;
}

describe('after importing 25,000 sets', () => {
  const file = strongExport(25_000, instantOn('2026-09-30', '18:00'));
  let phone;
  let readBefore;

  beforeAll(async () => {
    phone = await aSignedInPhone({
      entries: entriesOf(aTrainee({ sessions: RUNS_IN_FOUR_MONTHS })),
    });
    readBefore = await readAtLaunch(phone);
    await importOn(phone, file);
  });

  test('a launch reads no more than before', async () => {
    expect(readBefore.filter((key) => key.includes('/month/'))).toHaveLength(4);
    expect(await readAtLaunch(phone)).toEqual(readBefore);
  });

  test('a second device gets them all', async () => {
    expect(await setsOn(await aSignedInPhone({ email: phone.email }))).toBe(25_000);
  });

  test('the same file adds nothing, even before the older months have been read', async () => {
    await importOn(phone, file);
    expect(await setsOn(phone)).toBe(25_000);
  });
});

test('the first session starts from the imported loads', async () => {
  const phone = await aSignedInPhone({ entries: entriesOf(aTrainee()) });
  const squats = {
    Date: '2027-01-01 18:00:00',
    'Exercise Name': 'Squat (Barbell)',
    Weight: 100,
    Reps: 6,
  };
  await importOn(phone, strongCsv(squats, squats, squats));

  const { trainee } = await withApp(phone, ({ records }) => records.state.getState());
  const { lifts } = prescribe(trainee, nextSession(trainee, MONDAY).planned, MONDAY);
  expect(lifts[0]).toMatchObject({ exerciseId: 'back-squat', target: { loadKg: 100, reps: 6 } });
});

test('an import of many months is sent in one go', async () => {
  const phone = await aSignedInPhone({ entries: entriesOf(aTrainee()) });
  const fetch = jest.fn(phone.network.fetch);
  await importOn(
    { ...phone, network: { ...phone.network, fetch } },
    strongExport(2500, phone.clock.now() - 1),
  );
  expect(fetch.mock.calls.filter(([, { method }]) => method === 'PUT')).toHaveLength(1);
});
