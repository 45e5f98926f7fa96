import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { createApi } from '../api/client';
import type { Account } from './account';
import { createAuth, type AuthState } from './auth';
import type { Services, Unsubscribe } from '../services';
import { guardStorage } from '../store/guardStorage';

export type App = ReturnType<typeof createApp>;

const accountOf = (state: AuthState) => (state.status === 'signedIn' ? state.account : null);

/** The app without its screens: what a background task or a wrist command can reach. */
export function createApp(services: Services) {
  onlineManager.setEventListener(services.network.watchOnline);
  focusManager.setEventListener(services.device.watchForeground);

  // By default react-query holds work back while offline. Ours should run, or fail and say so.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.mount();
  const auth = createAuth({ ...services, storage: guardStorage(services.storage) }, queryClient);
  // A launch in the background fails if the phone has not been unlocked since it was switched on.
  services.device.watchForeground(() => void auth.launch());

  return {
    services,
    queryClient,
    auth,
    /** For the calls that come before sign-in. */
    publicApi: createApi(services.network),

    /** Waits for the launch, since the system may have woken the app just for the caller. */
    async account(): Promise<Account | null> {
      await auth.launch();
      return accountOf(auth.state.getState());
    },

    /** Calls `start` for each account that opens, and what it returns when that account closes. */
    whileSignedIn(start: (account: Account) => Unsubscribe): void {
      let stop: Unsubscribe | undefined;
      auth.state.subscribe((now, before) => {
        const account = accountOf(now);
        if (account === accountOf(before)) return;
        stop?.();
        stop = account ? start(account) : undefined;
      });
    },
  };
}
