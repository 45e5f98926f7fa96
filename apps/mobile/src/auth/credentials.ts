import type { SignedIn, User } from '@plimsoll/training';

import type { Services } from '../services';
import { readJson, removeKeys, writeJson } from '../store/jsonStorage';

const ACCOUNT_KEY = 'account';

/** Who is signed in on this phone: the token in the keychain, and the user in storage. */
export function createCredentials({
  storage,
  tokenStore,
}: Pick<Services, 'storage' | 'tokenStore'>) {
  const saveUser = (user: User) => writeJson(storage, ACCOUNT_KEY, user);

  return {
    saveUser,

    async readUser(): Promise<User | null> {
      const user = await readJson<User>(storage, ACCOUNT_KEY);
      // The iOS keychain outlives the app, so a new install can find an old token.
      if (!user) await tokenStore.clear();
      return user;
    },

    /** A stored user must never be paired with another user's token, even after a crash. */
    async save({ token, user }: SignedIn): Promise<void> {
      await removeKeys(storage, [ACCOUNT_KEY]);
      await tokenStore.write(token);
      await saveUser(user);
    },

    async clear(): Promise<void> {
      await removeKeys(storage, [ACCOUNT_KEY]);
      await tokenStore.clear();
    },
  };
}
