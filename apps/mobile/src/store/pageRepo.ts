import { INDEX, isMonthPage, isRoutePage, type Page } from './pages';
import { readIndex, withPageMissing, type StoreIndex } from './storeIndex';
import type { UserStorage } from './userStorage';

export type PageRepo = Awaited<ReturnType<typeof openPageRepo>>;

/** Reads and writes pages, and keeps the index true to them. Call it inside `inOrder`. */
export async function openPageRepo(storage: UserStorage) {
  let index = await readIndex(storage);
  const loaded = new Map<string, Page>();
  // iOS may keep a value whose write it refused. These pages, as they were, are written again.
  const inDoubt = new Map<string, Page>();

  // Routes are large and seldom needed, so they are not kept in memory.
  function remember(name: string, page: Page): Page {
    if (!isRoutePage(name)) loaded.set(name, page);
    return page;
  }

  async function load(name: string): Promise<Page> {
    const stored = await storage.read<Page>(name);
    if (!stored && index.pages.includes(name)) index = withPageMissing(index, name);
    return remember(name, stored ?? []);
  }

  const read = async (name: string) => inDoubt.get(name) ?? loaded.get(name) ?? load(name);

  async function changeIndex(fields: Partial<StoreIndex>): Promise<void> {
    const next = { ...index, ...fields };
    await storage.write(INDEX, next);
    index = next;
  }

  async function nameInIndex(name: string, hasUnsent: boolean): Promise<void> {
    const isNew = !isRoutePage(name) && !index.pages.includes(name);
    const newlyUnsent = hasUnsent && !index.unsentPages.includes(name);
    if (!isNew && !newlyUnsent) return;
    await changeIndex({
      pages: isNew ? [...index.pages, name].sort() : index.pages,
      unsentPages: newlyUnsent ? [...index.unsentPages, name] : index.unsentPages,
    });
  }

  async function forgetUnsent(name: string): Promise<void> {
    const unsentPages = index.unsentPages.filter((other) => other !== name);
    // The page itself is saved, and the next sync tries this again.
    await changeIndex({ unsentPages }).catch(() => undefined);
  }

  /**
   * The index names a page before the page is written and forgets it only after, so a crash can
   * leave a needless name but never an unnamed change. Resolves to whether a body changed.
   */
  async function change(name: string, revise: (page: Page) => Page): Promise<boolean> {
    const page = await read(name);
    const next = revise(page);
    const hasUnsent = next.some((record) => record.unsent);

    if (next !== page || inDoubt.has(name)) {
      await nameInIndex(name, hasUnsent);
      inDoubt.set(name, page);
      await storage.write(name, next);
      inDoubt.delete(name);
      remember(name, next);
    }
    if (!hasUnsent && index.unsentPages.includes(name)) await forgetUnsent(name);
    return next.some(({ body }, place) => body !== page[place]?.body);
  }

  return {
    index: () => index,
    /** Oldest first. */
    months: () => index.pages.filter(isMonthPage),
    inMemory: (name: string) => loaded.get(name),
    read,
    change,
    changeIndex,
  };
}
