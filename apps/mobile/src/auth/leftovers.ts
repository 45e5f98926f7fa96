import type { User } from '@plimsoll/training';

import type { KeyValueStorage } from '../services';
import { readJson } from '../store/jsonStorage';
import { INDEX } from '../store/pages';
import { createUserStorage, OWNER } from '../store/userStorage';

export type LeftoverChoice = 'keep' | 'delete';

/**
 * Training that stays on the phone after a sign-out. If its account is then deleted, or lost in a
 * restore of the server, the same person's next sign-in is to a new account with another id.
 */
export function createLeftovers(storage: KeyValueStorage) {
  async function earlierSelfOf(user: User): Promise<User | undefined> {
    const keys = (await storage.getAllKeys()).filter((key) => key.endsWith(`/${OWNER}`));
    const owners = await Promise.all(
      keys.map((key) => readJson<User>(storage, key).catch(() => null)),
    );
    return (
      owners
        .filter((owner) => owner !== null)
        .filter(({ id }) => id !== user.id)
        // One provider may give an address that only another has verified.
        .find(
          ({ email, authProvider }) => email === user.email && authProvider === user.authProvider,
        )
    );
  }

  return {
    /** Needed at each launch: a kill just after a wipe leaves the user signed in, with no note. */
    async noteOwner(user: User): Promise<void> {
      const theirs = createUserStorage(storage, user.id);
      if (!(await theirs.read(OWNER))) await theirs.write(OWNER, user);
    },

    existFor: async (user: User) => (await earlierSelfOf(user)) !== undefined,

    async settle(user: User, choice: LeftoverChoice): Promise<void> {
      const earlier = await earlierSelfOf(user);
      if (!earlier) return;
      const from = createUserStorage(storage, earlier.id);
      const to = createUserStorage(storage, user.id);

      if (choice === 'keep') {
        // Pages that have no index are all sent, which is what the new account needs.
        for (const name of await from.names()) {
          const value = await from.read(name);
          if (value !== null && name !== INDEX && name !== OWNER) await to.write(name, value);
        }
      }
      await from.wipe();
    },
  };
}
