import type { Entitlement, SignedIn, User } from '@plimsoll/training';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createApi } from '../api/client';
import type { ApiError } from '../api/errors';
import { createCredentials } from '../auth/credentials';
import type { Services } from '../services';
import { createQueue } from '../store/queue';
import { openAccount, type Account } from './account';

export type SignOutCause = 'chosen' | 'expired' | 'deleted';

export type AuthState =
  | { status: 'starting' }
  | { status: 'failed'; error: Error }
  | { status: 'signedOut'; cause?: SignOutCause }
  | { status: 'signedIn'; user: User; account: Account };

export type Auth = ReturnType<typeof createAuth>;

function whenNoSessionIsOpen({ active }: Account): Promise<void> {
  return new Promise((resolve) => {
    if (!active.state.getState().session) return resolve();
    const stop = active.state.subscribe(({ session }) => {
      if (session) return;
      stop();
      resolve();
    });
  });
}

/** Opens and closes the account as the user signs in and out. */
export function createAuth(services: Services, queryClient: QueryClient) {
  const state = createStore<AuthState>(() => ({ status: 'starting' }));
  const show = (next: AuthState) => state.setState(next, true);
  const credentials = createCredentials(services);
  const inTurn = createQueue();

  function signedInTo(account: Account): User | null {
    const now = state.getState();
    return now.status === 'signedIn' && now.account === account ? now.user : null;
  }

  async function enter(user: User): Promise<void> {
    const account: Account = await openAccount(user.id, services, queryClient, (error) => {
      void leaveAfterRefusal(account, error);
    });
    show({ status: 'signedIn', user, account });
  }

  async function leaveAfterRefusal(account: Account, error: ApiError): Promise<void> {
    if (error.body.code === 'account_deleted') return leave(account, 'deleted');
    account.sync.stop();
    await whenNoSessionIsOpen(account);
    await leave(account, 'expired');
  }

  function leave(account: Account, cause: SignOutCause): Promise<void> {
    return inTurn(async () => {
      if (!signedInTo(account)) return;
      await account.close();
      // The credentials go last, so that a wipe that is cut short is told again to finish.
      if (cause === 'deleted' || (cause === 'chosen' && !account.hasUnsentWork())) {
        await account.wipe();
      }
      services.files.removeCopies();
      await credentials.clear();
      show({ status: 'signedOut', cause });
      queryClient.clear();
    }).catch((error: Error) => show({ status: 'failed', error }));
  }

  return {
    state,

    /** Opens the stored account, unless that is done. After a failure it tries again. */
    launch: () =>
      inTurn(async () => {
        const { status } = state.getState();
        if (status === 'signedIn' || status === 'signedOut') return;
        const user = await credentials.readUser();
        if (user) await enter(user);
        else show({ status: 'signedOut' });
      }).catch((error: Error) => show({ status: 'failed', error })),

    signIn: (signedIn: SignedIn) =>
      inTurn(async () => {
        if (state.getState().status === 'signedIn') return;
        await credentials.save(signedIn);
        await enter(signedIn.user);
      }),

    /** Unsent work stays on the phone for this user's next sign-in. */
    async signOut(account: Account): Promise<void> {
      const api = createApi(services.network, await services.tokenStore.read());
      await leave(account, 'chosen');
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
