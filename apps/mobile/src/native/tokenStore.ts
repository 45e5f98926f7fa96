import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services';

const KEY = 'plimsoll.token';
// By default the keychain refuses while the phone is locked, as it is for most of a run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
