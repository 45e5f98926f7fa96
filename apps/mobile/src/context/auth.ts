import type { Entitlement, SignedIn, User } from '@plimsoll/training';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createApi } from '../api/client';
import { createCredentials } from '../auth/credentials';
import { createLeftovers, type LeftoverChoice } from '../auth/leftovers';
import type { Services } from '../services';
import type { GuardedStorage } from '../store/guardStorage';
import { createQueue } from '../store/queue';
import { checkStorageWorks, dropUnreadable } from '../store/repair';
import { createUserStorage } from '../store/userStorage';
import { serverKnowsMark } from '../sync/pullChanges';
import { openAccount, type Account } from './account';
import type { Refusal } from './refusals';

export type SignOutCause = 'chosen' | Refusal;

export type AuthState =
  | { status: 'starting' }
  | { status: 'failed'; error: Error }
  | { status: 'signedOut'; cause?: SignOutCause }
  | { status: 'leftover'; signedIn: SignedIn }
  | { status: 'signedIn'; user: User; account: Account };

/** Opens and closes the account as the user signs in and out. */
export function createAuth(
  services: Services & { storage: GuardedStorage },
  queryClient: QueryClient,
) {
  const state = createStore<AuthState>(() => ({ status: 'starting' }));
  const show = (next: AuthState) => state.setState(next, true);
  const fail = (error: Error) => show({ status: 'failed', error });
  const credentials = createCredentials(services);
  const leftovers = createLeftovers(services.storage);
  const inTurn = createQueue();

  function signedInTo(account: Account): User | null {
    const now = state.getState();
    return now.status === 'signedIn' && now.account === account ? now.user : null;
  }

  async function enter(user: User): Promise<void> {
    // A sign-out that failed, or a reply that came after it, can leave the last user's data here.
    queryClient.removeQueries();
    await leftovers.noteOwner(user);
    const account: Account = await openAccount(user.id, services, queryClient, (refusal) => {
      void leave(account, refusal);
    });
    show({ status: 'signedIn', user, account });
  }

  async function enterStored(): Promise<void> {
    const user = await credentials.readUser();
    if (user) await enter(user);
    else show({ status: 'signedOut' });
  }

  function leave(account: Account, cause: SignOutCause): Promise<void> {
    return inTurn(async () => {
      if (!signedInTo(account)) return;
      await account.close();
      // The credentials go last: if the wipe is cut short, the next sync hears of the deletion again.
      if (cause === 'deleted') await account.wipe();
      services.files.removeCopies();
      await credentials.clear();
      show({ status: 'signedOut', cause });
      queryClient.clear();
    }).catch(fail);
  }

  return {
    state,

    /** Opens the stored account, unless that is done. After a failure it tries again. */
    launch: () =>
      inTurn(async () => {
        const { status } = state.getState();
        if (status === 'starting' || status === 'failed') await enterStored();
      }).catch(fail),

    /** Stops to ask where the phone holds training from this person's earlier account. */
    signIn: (signedIn: SignedIn, choice?: LeftoverChoice) =>
      inTurn(async () => {
        if (state.getState().status === 'signedIn') return;
        const { user } = signedIn;
        if (choice) await leftovers.settle(user, choice);
        if (await leftovers.existFor(user)) return show({ status: 'leftover', signedIn });

        await credentials.save(signedIn);
        await enter(user).catch(fail);
      }),

    /** Gives up on whatever cannot be read, and opens the account again. Ask the trainee first. */
    repair: () =>
      inTurn(async () => {
        const before = state.getState();
        show({ status: 'starting' });
        if (before.status === 'signedIn') await before.account.close();

        services.storage.giveUpOnUnreadable();
        await checkStorageWorks(services.storage);
        const user = await credentials.readUser().catch(credentials.clear);
        if (user) await dropUnreadable(createUserStorage(services.storage, user.id));
        await enterStored();
      }).catch(fail),

    /** The training stays for this user's next sign-in, unless the server is sure to hold it all. */
    async signOut(account: Account): Promise<void> {
      // The token may by now be the next user's.
      if (!signedInTo(account)) return;
      const api = createApi(services.network, await services.tokenStore.read());
      await leave(account, 'chosen');

      const signedOut = state.getState();
      if (!account.hasUnsentWork() && (await serverKnowsMark(account.records.replica, api))) {
        await inTurn(async () => {
          if (state.getState() === signedOut) await account.wipe();
        });
      }
      // Signing out must work offline too. The only copy of the token is gone either way.
      void api('POST', '/auth/sign-out').catch(() => undefined);
    },

    async deleteAccount(account: Account): Promise<void> {
      await account.api('DELETE', '/account');
      await leave(account, 'deleted');
    },

    saveEntitlement: (account: Account, { active, expiresAt }: Entitlement) =>
      inTurn(async () => {
        const before = signedInTo(account);
        if (!before) return;
        const user = { ...before, entitlementActive: active, entitlementExpiresAt: expiresAt };
        show({ status: 'signedIn', user, account });
        await credentials.saveUser(user);
      }),
  };
}
