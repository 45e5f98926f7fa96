import { StorageError } from './jsonStorage';
import { INDEX, isMonthPage, isRoutePage, type Page } from './pages';
import type { UserStorage } from './userStorage';

const FORMAT = 1;

export interface StoreIndex {
  format: number;
  /** The names of the month pages, oldest first. */
  months: readonly string[];
  /** Every page that holds an unsent record is named here. */
  unsentPages: readonly string[];
  /** Pages to send whole, because the server was restored from a backup. */
  resendPages: readonly string[];
  cursor: number | null;
  mark: string | null;
  /** Null until the first pull has finished. */
  syncedAt: number | null;
}

const EMPTY_INDEX: StoreIndex = {
  format: FORMAT,
  months: [],
  unsentPages: [],
  resendPages: [],
  cursor: null,
  mark: null,
  syncedAt: null,
};

export type PageRepo = Awaited<ReturnType<typeof openPageRepo>>;

/** Reads and writes pages, and keeps the index true to them. Call it inside `inOrder`. */
export async function openPageRepo(storage: UserStorage) {
  let index = (await storage.read<StoreIndex>(INDEX)) ?? EMPTY_INDEX;
  if (index.format > FORMAT) {
    throw new StorageError('A newer Plimsoll saved this training. Update the app to open it.');
  }
  const loaded = new Map<string, Page>();

  // Routes are large and seldom needed, so they are not kept in memory.
  function remember(name: string, page: Page): Page {
    if (!isRoutePage(name)) loaded.set(name, page);
    return page;
  }

  async function read(name: string): Promise<Page> {
    return loaded.get(name) ?? remember(name, (await storage.read<Page>(name)) ?? []);
  }

  async function changeIndex(fields: Partial<StoreIndex>): Promise<void> {
    const next = { ...index, ...fields };
    await storage.write(INDEX, next);
    index = next;
  }

  async function nameInIndex(name: string, hasUnsent: boolean): Promise<void> {
    const newMonth = isMonthPage(name) && !index.months.includes(name);
    const newlyUnsent = hasUnsent && !index.unsentPages.includes(name);
    if (!newMonth && !newlyUnsent) return;
    await changeIndex({
      months: newMonth ? [...index.months, name].sort() : index.months,
      unsentPages: newlyUnsent ? [...index.unsentPages, name] : index.unsentPages,
    });
  }

  /**
   * The index names a page before the page is written and forgets it only after, so a crash can
   * leave a needless name but never an unnamed change. Resolves to whether the page changed.
   */
  async function change(name: string, revise: (page: Page) => Page): Promise<boolean> {
    const page = await read(name);
    const next = revise(page);
    const hasUnsent = next.some((record) => record.unsent);

    await nameInIndex(name, hasUnsent);
    if (next !== page) {
      await storage.write(name, next);
      remember(name, next);
    }
    if (!hasUnsent && index.unsentPages.includes(name)) {
      await changeIndex({ unsentPages: index.unsentPages.filter((other) => other !== name) });
    }
    return next !== page;
  }

  return {
    index: () => index,
    inMemory: (name: string) => loaded.get(name),
    read,
    change,
    changeIndex,
  };
}
