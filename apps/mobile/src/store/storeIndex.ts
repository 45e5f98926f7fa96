import type { RecordKey } from '@plimsoll/training';

import { StorageError } from './jsonStorage';
import { INDEX, isPage, isRoutePage, SETUP_PAGE } from './pages';
import type { UserStorage } from './userStorage';

const FORMAT = 1;

export interface StoreIndex {
  format: number;
  /** The sorted names of all pages but routes. */
  pages: readonly string[];
  /** Every page that holds an unsent record is named here, or in `resendPages`. */
  unsentPages: readonly string[];
  /** Pages to send whole, because the server may lack anything in them. */
  resendPages: readonly string[];
  /** The phone has lost a page, so the next pull starts from the beginning. */
  pullAgain: boolean;
  /** Records to delete as soon as the one that takes their place is saved. */
  replacing: { old: readonly RecordKey[]; by: RecordKey } | null;
  /** Routes that are being saved or deleted along with their runs. */
  routesInDoubt?: readonly RecordKey[];
  cursor: number | null;
  mark: string | null;
  /** Null until the first pull has finished. */
  syncedAt: number | null;
}

/** Any pages that are found without an index are kept, and sent again. */
export async function readIndex(storage: UserStorage): Promise<StoreIndex> {
  const stored = await storage.read<StoreIndex>(INDEX);
  if (stored && stored.format > FORMAT) {
    throw new StorageError('A newer Plimsoll saved this training. Update the app to open it.');
  }
  if (stored) return stored;

  const found = (await storage.names()).filter(isPage).sort();
  return {
    format: FORMAT,
    pages: found.filter((name) => !isRoutePage(name)),
    unsentPages: [],
    resendPages: found,
    pullAgain: false,
    replacing: null,
    cursor: null,
    mark: null,
    syncedAt: null,
  };
}

/** Either a crash came before the page's first write, or the phone lost it. Assumes the worse. */
export function withPageMissing(index: StoreIndex, name: string): StoreIndex {
  return {
    ...index,
    pages: index.pages.filter((other) => other !== name),
    pullAgain: true,
    // Without a profile, a returning trainee would be taken for a new one.
    syncedAt: name === SETUP_PAGE ? null : index.syncedAt,
  };
}
