import type { KeyValueStorage } from '../services';

// iOS keeps shorter values in one shared manifest, and can lose a value that shrinks into it.
const MIN_VALUE_LENGTH = 1025;
// Android accepts a row of over 2 MB, and can then never read it back.
const MAX_VALUE_BYTES = 1_900_000;

export class StorageError extends Error {}

export class UnreadableError extends StorageError {}

function notSaved(cause: unknown): never {
  if (cause instanceof StorageError) throw cause;
  throw new StorageError('Not saved. Free some space on this phone, then try again.', { cause });
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Null only where the key holds nothing. A value that cannot be read is an error. */
export async function readJson<T>(storage: KeyValueStorage, key: string): Promise<T | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : (JSON.parse(text) as T);
  } catch (cause) {
    throw new UnreadableError(
      'Your training could not be read from this phone. Try again, or restart the app.',
      { cause },
    );
  }
}

export async function writeJson(storage: KeyValueStorage, key: string, value: unknown) {
  const text = JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
  if (byteLength(text) > MAX_VALUE_BYTES) {
    throw new StorageError('Not saved. That is more training than one month can hold.');
  }
  await storage.setItem(key, text).catch(notSaved);
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]) {
  // AsyncStorage refuses an empty list.
  if (keys.length > 0) await storage.multiRemove(keys).catch(notSaved);
}
