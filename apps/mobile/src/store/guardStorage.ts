import type { KeyValueStorage } from '../services';
import { UnreadableError } from './jsonStorage';
import { ACTIVE, isPage } from './pages';

/** Any short value will do: writing one always saves iOS's manifest. */
const NUDGE_KEY = 'nudge';

const RESTART_FIRST =
  'Not saved, since some training could not be read. Restart the app. If that does not help, see Profile › Sync.';

export interface GuardedStorage extends KeyValueStorage {
  /** From now on a file that could not be read counts as empty, and may be lost. */
  giveUpOnUnreadable(): void;
}

function holdsTraining(key: string): boolean {
  const [, name = ''] = key.split('/');
  return name === ACTIVE || isPage(name);
}

/**
 * On iOS, AsyncStorage keeps each long value in a file, and a manifest of the keys that exist. It
 * holds the manifest in memory, and saves it whenever a key is added or removed. A failed read or
 * write leaves the copy in memory wrong, and this stops that from losing a value.
 */
export function guardStorage(storage: KeyValueStorage): GuardedStorage {
  const unreadableFiles = new Set<string>();
  let manifestInDoubt = false;

  /** Only the saved manifest still names these, so it must stay as it is until a restart. */
  const trainingAtRisk = () => [...unreadableFiles].filter(holdsTraining);

  const wouldSaveManifest = async (key: string) =>
    manifestInDoubt || !(await storage.getAllKeys()).includes(key);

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
      if (trainingAtRisk().length > 0 && (await wouldSaveManifest(key))) {
        throw new UnreadableError(RESTART_FIRST);
      }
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
      if (trainingAtRisk().some((key) => !keys.includes(key))) {
        throw new UnreadableError(RESTART_FIRST);
      }
      await storage.multiRemove(keys);
      for (const key of keys) unreadableFiles.delete(key);
    },

    giveUpOnUnreadable: () => unreadableFiles.clear(),
  };
}
