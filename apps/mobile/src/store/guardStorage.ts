import type { KeyValueStorage } from '../services';

/** Any short value will do: writing one always saves iOS's manifest. */
const NUDGE_KEY = 'nudge';

/**
 * On iOS, AsyncStorage keeps each long value in a file, and a manifest of the keys that exist.
 * After a failure the two disagree, and a second try reports a false success. This prevents that.
 */
export function guardStorage(storage: KeyValueStorage): KeyValueStorage {
  const unreadableFiles = new Set<string>();
  let manifestInDoubt = false;

  return {
    getAllKeys: async () => [...new Set([...(await storage.getAllKeys()), ...unreadableFiles])],

    /** iOS drops the key of a file that it failed to read, and then answers that it is empty. */
    async getItem(key) {
      const value = await storage.getItem(key).catch((error: Error & { key?: string }) => {
        if (error.key === key) unreadableFiles.add(key);
        throw error;
      });
      if (value === null && unreadableFiles.has(key)) throw new Error('Still unreadable');
      return value;
    },

    /** iOS tries only once to add a key to the manifest. Without it, a restart loses the value. */
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
        if (manifestInDoubt) await storage.setItem(NUDGE_KEY, NUDGE_KEY);
        manifestInDoubt = false;
      } catch (error) {
        manifestInDoubt = true;
        throw error;
      }
    },

    async multiRemove(keys) {
      await storage.multiRemove(keys);
      for (const key of keys) unreadableFiles.delete(key);
    },
  };
}
