import { createApi } from '@plimsoll/mobile/src/api/client';
import { createCredentials } from '@plimsoll/mobile/src/auth/credentials';
import { openRecordStore } from '@plimsoll/mobile/src/store/recordStore';
import { createUserStorage } from '@plimsoll/mobile/src/store/userStorage';
import { syncOnce } from '@plimsoll/mobile/src/sync/syncOnce';
import { instantOn } from '@plimsoll/training';
import { randomUUID } from 'node:crypto';

import { createFakes } from '../../dev/fakes';
import { devReceipt } from '../../dev/fakes/billing';

/** The day on a test phone's clock, unless the test sets another. */
export const MONDAY = '2027-01-04';

export const aNewEmail = () => `${randomUUID()}@example.com`;

/** A kept-alive socket can be closed by the server while Jest is busy loading the next file. */
function fetchAfresh(url, init) {
  const headers = { ...init.headers, Connection: 'close' };
  return (globalThis.nodeFetch ?? fetch)(url, { ...init, headers });
}

/** A phone with the app just installed: a stand-in for every service, and the real server. */
export function aPhone({ now = instantOn(MONDAY, '09:00') } = {}) {
  return createFakes({
    apiUrl: process.env.TEST_API_URL,
    fetch: fetchAfresh,
    now,
  });
}

/** A phone that is signed in and has synced `entries`. The same `email` gives a second device. */
export async function aSignedInPhone({
  entries = [],
  email = aNewEmail(),
  member = true,
  now,
} = {}) {
  const phone = aPhone({ now });
  const { token, user } = await createApi(phone.network)('POST', '/auth/social', {
    provider: 'google',
    idToken: `dev:${email}`,
  });
  const api = createApi(aPhone().network, token);
  const latest = member ? await api('POST', '/membership', { receipt: devReceipt(3650) }) : user;
  await createCredentials(phone).save({ token, user: latest });

  const records = await openRecordStore(createUserStorage(phone.storage, user.id), phone.newId);
  await records.save(entries);
  await syncOnce(records.replica, api, phone.clock);

  /** `server` calls the API as this user, even while the phone is offline. */
  return { ...phone, email, userId: user.id, server: api };
}

/** The live bodies of one kind that the server holds for the phone's user. */
export async function onServer(phone, kind) {
  const bodies = [];
  let page = { cursor: 0, more: true };
  while (page.more) {
    page = await phone.server('GET', `/sync?after=${page.cursor}`);
    bodies.push(...page.records.filter((record) => record.kind === kind).map(({ body }) => body));
  }
  return bodies.filter(Boolean);
}
