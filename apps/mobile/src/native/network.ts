import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../services';

export function createNetwork(apiUrl: string): Network {
  // Left alone, NetInfo on iOS polls a Google address to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    watchOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
