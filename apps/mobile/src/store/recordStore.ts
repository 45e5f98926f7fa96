import {
  bodiesOf,
  type Entry,
  type History,
  type RecordKey,
  type Route,
  type Trainee,
} from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

import { applyEdit, checkedEdit, type Edit } from './edits';
import { openPageRepo, type StoreIndex } from './pageRepo';
import {
  byPage,
  identityOf,
  isPage,
  mergeInto,
  pageNameOf,
  type Page,
  type Resolve,
  type StoredRecord,
} from './pages';
import type { UserStorage } from './userStorage';
import { historyInMemory, readTrainee } from './views';

export interface RecordsState {
  trainee: Trainee | null;
  /** The latest months at first, and every month once `historyStatus` is `whole`. */
  history: History;
  historyStatus: 'loading' | 'whole' | 'failed';
  index: StoreIndex;
  /** Counts the trainee's own changes, so that sync can follow them. */
  edits: number;
}

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;

/** One user's records. A change shows in `state` only once it is written. */
export async function openRecordStore(storage: UserStorage, newId: () => string) {
  const pages = await openPageRepo(storage);

  const readViews = async () => ({
    trainee: await readTrainee(pages),
    history: historyInMemory(pages),
    index: pages.index(),
  });
  const views = await readViews();
  const state = createStore<RecordsState>(() => ({ ...views, historyStatus: 'loading', edits: 0 }));

  const readPage = (name: string) => storage.inOrder(() => pages.read(name));
  const pageNames = async () => (await storage.inOrder(storage.names)).filter(isPage);

  async function readPages(names: readonly string[]): Promise<StoredRecord[]> {
    const read: Page[] = [];
    // One at a time, so that logging a set never waits behind all of them.
    for (const name of names) read.push(await readPage(name));
    return read.flat();
  }

  function changePage(name: string, revise: (page: Page) => Page): Promise<void> {
    return storage.inOrder(async () => {
      const { months } = pages.index();
      const changed = (await pages.change(name, revise)) || months !== pages.index().months;
      state.setState(changed ? await readViews() : { index: pages.index() });
    });
  }

  async function merge<T extends RecordKey>(records: readonly T[], resolve: Resolve<T>) {
    for (const [name, incoming] of byPage(records)) {
      await changePage(name, (page) => mergeInto(page, incoming, resolve));
    }
  }

  async function edit(edits: readonly Edit[]): Promise<void> {
    await merge(edits, (next, held) => applyEdit(next, held, newId()));
    state.setState(({ edits }) => ({ edits: edits + 1 }));
  }

  return {
    state,

    save: async (entries: readonly Entry[]) => edit(entries.map(checkedEdit)),

    /** Deleting is for good: to bring a record back, save it under a new id. */
    remove: (keys: readonly RecordKey[]) =>
      edit(keys.map(({ kind, id, day }) => ({ kind, id, day, body: null }))),

    /** Whether the record was ever saved, even if it has since been deleted. */
    async holds(key: RecordKey): Promise<boolean> {
      const page = await readPage(pageNameOf(key));
      return page.some((record) => identityOf(record) === identityOf(key));
    },

    async readRoute(sessionId: string): Promise<Route | null> {
      const page = await readPage(pageNameOf({ kind: 'route', id: sessionId, day: null }));
      return bodiesOf('route', page)[0] ?? null;
    },

    readAll: async () => readPages(await pageNames()),

    async readUnsent(): Promise<StoredRecord[]> {
      const records = await readPages(pages.index().unsentPages);
      return records.filter((record) => record.unsent);
    },

    async loadHistory(): Promise<void> {
      try {
        await readPages(pages.index().months);
        state.setState({ history: historyInMemory(pages), historyStatus: 'whole' });
      } catch {
        state.setState({ historyStatus: 'failed' });
      }
    },

    /** What sync works with. */
    replica: {
      index: pages.index,
      pageNames,
      readPage,
      changePage,
      merge,
      changeIndex: (fields: Partial<StoreIndex>) =>
        storage.inOrder(async () => {
          await pages.changeIndex(fields);
          state.setState({ index: pages.index() });
        }),
    },
  };
}

export type Replica = RecordStore['replica'];
