import { createApp } from '@plimsoll/mobile/src/context/createApp';
import { syncOnce } from '@plimsoll/mobile/src/sync/syncOnce';
import { bodiesOf } from '@plimsoll/training';

import { aNewEmail, aPhone } from '../../support/phones';
import { aDisk, mount } from './disk';
import { aProcess } from './process';
import { lightFetch } from './server';

export const sessionIdsIn = (records) =>
  bodiesOf('session', records)
    .map(({ id }) => id)
    .sort();

/** The sync schedule waits for a connection, so this leaves it to the test to say when to sync. */
function neverOnline(listener) {
  listener(false);
  return () => undefined;
}

/** The app without its screens, on a phone where it can be killed. */
export function aBarePhone({ email = aNewEmail(), disk = aDisk(), ...overrides } = {}) {
  const fakes = { ...aPhone(), ...overrides };

  const phone = {
    email,
    disk,
    fakes,
    /** Replace it to meddle with requests. */
    fetch: lightFetch,

    get auth() {
      return phone.app.auth.state.getState();
    },
    get account() {
      return phone.auth.account;
    },
    get records() {
      return phone.account.records;
    },

    /** Kills the app if it is running. */
    async launch(process = aProcess()) {
      phone.kill();
      async function fetch(url, init) {
        process.mustBeAlive();
        return phone.fetch(url, init);
      }
      const keychain = (use) => async (token) => {
        process.mustBeAlive();
        return fakes.tokenStore[use](token);
      };
      phone.process = process;
      phone.app = createApp({
        ...fakes,
        storage: mount(phone.disk, process.io),
        tokenStore: { read: keychain('read'), write: keychain('write'), clear: keychain('clear') },
        network: { ...fakes.network, fetch, watchOnline: neverOnline },
      });
      await phone.app.auth.launch();
    },

    kill() {
      if (!phone.app) return;
      phone.process.dead = true;
      phone.account?.sync.stop();
      phone.app.queryClient.unmount();
    },

    async signIn() {
      const proof = { provider: 'google', idToken: `dev:${phone.email}` };
      await phone.app.auth.signIn(await phone.app.publicApi('POST', '/auth/social', proof));
    },

    /** Also waits for the sign-out that a 401 sets off. */
    sync: () =>
      syncOnce(phone.records.replica, phone.account.api, fakes.clock).finally(phone.app.account),

    save: (...sessions) => phone.records.save(sessions.map((body) => ({ kind: 'session', body }))),
    remove: ({ id, day }) => phone.records.remove([{ kind: 'session', id, day }]),
    sessionIds: async () => sessionIdsIn(await phone.records.readAll()),
    keysOf: (userId) =>
      [...phone.disk.manifest.keys()].filter(
        (key) => key.startsWith(userId) && phone.disk.files.has(key),
      ),
  };
  return phone;
}

/** The same `email` gives a second device. */
export async function aSyncedPhone({ entries = [], ...options } = {}) {
  const phone = aBarePhone(options);
  await phone.launch();
  await phone.signIn();
  await phone.records.save(entries);
  await phone.sync();
  return Object.assign(phone, { userId: phone.auth.user.id });
}
