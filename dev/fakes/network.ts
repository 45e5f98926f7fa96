import type { Network } from '@plimsoll/mobile/src/services';
import { createStore } from 'zustand/vanilla';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

/** The real network behind an airplane-mode switch. */
export function createFakeNetwork(apiUrl: string, realFetch: Network['fetch']) {
  const online = createStore(() => true);
  return {
    apiUrl,
    online,
    async fetch(url: string, init: RequestInit) {
      if (!online.getState()) throw new Error('Network request failed');
      return realFetch(url, init);
    },
    watchOnline(listener: (online: boolean) => void) {
      listener(online.getState());
      return online.subscribe((now) => listener(now));
    },
  };
}
