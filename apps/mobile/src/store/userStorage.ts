import type { KeyValueStorage } from '../services';
import { readJson, StorageError, writeJson } from './jsonStorage';
import { INDEX } from './pages';
import { createQueue } from './queue';

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One user's share of the phone's storage. Whatever writes to it goes through `inOrder`. */
export function createUserStorage(storage: KeyValueStorage, userId: string) {
  const prefix = `${userId}/`;
  const queue = createQueue();
  let closed = false;

  async function names(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  function remove(unwanted: readonly string[]): Promise<void> {
    return storage.multiRemove(unwanted.map((name) => prefix + name));
  }

  return {
    names,
    remove,
    read: <T>(name: string) => readJson<T>(storage, prefix + name),
    write: (name: string, value: unknown) => writeJson(storage, prefix + name, value),

    inOrder<T>(task: () => Promise<T>): Promise<T> {
      return closed ? Promise.reject(new StorageError('You are signed out.')) : queue(task);
    },

    /** Lets the waiting tasks finish and refuses later ones, such as a sync that ends late. */
    close(): Promise<void> {
      closed = true;
      return queue(async () => undefined);
    },

    /** The index goes first: a cursor that outlived its pages would never fetch them again. */
    async wipe(): Promise<void> {
      await remove([INDEX]);
      const rest = await names();
      if (rest.length > 0) await remove(rest);
    },
  };
}
