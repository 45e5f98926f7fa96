import type { KeyValueStorage } from '../services';
import { readJson, removeKeys, StorageError, writeJson } from './jsonStorage';
import { INDEX } from './pages';
import { createQueue } from './queue';

/** Says whose training this is, for as long as any of it is on the phone. */
export const OWNER = 'owner';

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One user's share of the phone's storage. Whatever writes to it goes through `inOrder`. */
export function createUserStorage(storage: KeyValueStorage, userId: string) {
  const prefix = `${userId}/`;
  const queue = createQueue();
  let closed = false;
  const unreadable = new Set<string>();

  async function read<T>(name: string): Promise<T | null> {
    try {
      unreadable.delete(name);
      return await readJson<T>(storage, prefix + name);
    } catch (error) {
      unreadable.add(name);
      throw error;
    }
  }

  async function names(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  function remove(unwanted: readonly string[]): Promise<void> {
    return removeKeys(
      storage,
      unwanted.map((name) => prefix + name),
    );
  }

  return {
    names,
    remove,
    read,
    /** The names whose latest read failed. */
    unreadable: () => [...unreadable],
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
      await remove((await names()).filter((name) => name !== OWNER));
      await remove([OWNER]);
    },
  };
}
