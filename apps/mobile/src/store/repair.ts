import type { KeyValueStorage } from '../services';
import { readJson, removeKeys, writeJson } from './jsonStorage';
import { openPageRepo } from './pageRepo';
import type { UserStorage } from './userStorage';

const PROBE_KEY = 'probe';

/** Where storage is failing as a whole, every page would look damaged. */
export async function checkStorageWorks(storage: KeyValueStorage): Promise<void> {
  await writeJson(storage, PROBE_KEY, true);
  await readJson(storage, PROBE_KEY);
  await removeKeys(storage, [PROBE_KEY]);
}

/** Drops what cannot be read, for the next sync to fetch again. The account must be closed. */
export async function dropUnreadable(storage: UserStorage): Promise<void> {
  for (const name of await storage.names()) await storage.read(name).catch(() => undefined);
  await storage.remove(storage.unreadable());

  const pages = await openPageRepo(storage);
  await pages.changeIndex({ pullAgain: true });
}
