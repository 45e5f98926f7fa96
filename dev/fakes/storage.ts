import type { TokenStore } from '@plimsoll/mobile/src/services';

export const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's row limit and faults that can be switched on. */
export function createFakeStorage(values = new Map<string, string>()) {
  const faults = { diskFull: false, readsFail: false };
  return {
    values,
    faults,
    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (faults.readsFail) throw new Error('Failed to read storage file');
      if (value && value.length > ANDROID_ROW_LIMIT)
        throw new Error('Row too big for CursorWindow');
      return value;
    },
    async setItem(key: string, value: string) {
      if (faults.diskFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeTokenStore(): TokenStore {
  let held: string | null = null;
  return {
    read: async () => held,
    async write(token) {
      held = token;
    },
    async clear() {
      held = null;
    },
  };
}
