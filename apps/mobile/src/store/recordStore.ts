import {
  bodiesOf,
  identityOf,
  personalRecords,
  type Entry,
  type History,
  type RecordKey,
  type Route,
  type Trainee,
} from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

import { applyEdit, checkedEdit, deletionOf, type Edit } from './edits';
import { openPageRepo } from './pageRepo';
import {
  byPage,
  isPage,
  mergeInto,
  pageNameOf,
  type Page,
  type Resolve,
  type StoredRecord,
} from './pages';
import { openReplacer } from './replacer';
import type { StoreIndex } from './storeIndex';
import { watchRoutes } from './strayRoutes';
import type { UserStorage } from './userStorage';
import { findBestsAhead, historyInMemory, readTrainee } from './views';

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

const deletesRoute = ({ kind, body }: Edit) => kind === 'route' && body === null;

/** One user's records. A change shows in `state` only once it is written. */
export async function openRecordStore(storage: UserStorage, newId: () => string) {
  const pages = await openPageRepo(storage);

  const trainee = await readTrainee(pages);
  const state = createStore<RecordsState>(() => ({
    trainee,
    history: historyInMemory(pages),
    historyStatus: 'loading',
    index: pages.index(),
    edits: 0,
  }));

  const readPage = (name: string) => storage.inOrder(() => pages.read(name));
  const pageNames = async () => (await storage.inOrder(storage.names)).filter(isPage);

  async function readPages(names: readonly string[]): Promise<StoredRecord[]> {
    const read: Page[] = [];
    // One at a time, so that logging a set never waits behind all of them.
    for (const name of names) read.push(await readPage(name));
    return read.flat();
  }

  /** What is written is saved, so another page that cannot be read must not make it a failure. */
  async function showWritten(): Promise<void> {
    const read = (name: string) => pages.read(name).catch(() => []);
    const latest = await readTrainee({ ...pages, read });
    // A profile can be pulled ahead of its program. Until that comes, the last plan stands.
    state.setState(({ trainee }) => ({
      trainee: latest ?? trainee,
      history: historyInMemory(pages),
      index: pages.index(),
    }));
  }

  function changePage(name: string, revise: (page: Page) => Page): Promise<void> {
    return storage.inOrder(async () => {
      if (!(await pages.change(name, revise))) return state.setState({ index: pages.index() });
      findBestsAhead(pages.inMemory(name) ?? []);
      await showWritten();
    });
  }

  function changeIndex(fields: Partial<StoreIndex>): Promise<void> {
    return storage.inOrder(async () => {
      await pages.changeIndex(fields);
      state.setState({ index: pages.index() });
    });
  }

  /** A deleted record is found too, with a null body. */
  async function find(key: RecordKey): Promise<StoredRecord | undefined> {
    const page = await readPage(pageNameOf(key));
    return page.find((record) => identityOf(record) === identityOf(key));
  }

  async function merge<T extends RecordKey>(records: readonly T[], resolve: Resolve<T>) {
    for (const [name, incoming] of byPage(records)) {
      await changePage(name, (page) => mergeInto(page, incoming, resolve));
    }
  }

  /** A route is deleted after its run, so that an interruption never leaves a run without it. */
  async function write(edits: readonly Edit[]): Promise<void> {
    const apply: Resolve<Edit> = (next, held) => applyEdit(next, held, newId());
    const first = edits.filter((each) => !deletesRoute(each));
    try {
      await merge(first, apply);
      await merge(edits.filter(deletesRoute), apply);
    } finally {
      // An edit that failed may still have written its first pages.
      state.setState(({ edits }) => ({ edits: edits + 1 }));
    }
  }

  const editor = { index: pages.index, changeIndex, find };
  const { edit, deleteStrays } = watchRoutes({ ...editor, edit: write });
  const replace = await openReplacer({ ...editor, edit });

  return {
    state,
    find,
    replace,
    deleteStrayRoutes: deleteStrays,

    save: async (entries: readonly Entry[]) => edit(entries.map(checkedEdit)),

    /** Deleting is for good: to bring a record back, save it under a new id. */
    remove: (keys: readonly RecordKey[]) => edit(keys.map(deletionOf)),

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
        // The screen gets its turn during each read.
        for (const name of pages.months()) findBestsAhead(await readPage(name));
        const history = historyInMemory(pages);
        // They are remembered, so the first summary finds them ready.
        personalRecords(history);
        state.setState({ history, historyStatus: 'whole' });
      } catch {
        state.setState({ historyStatus: 'failed' });
      }
    },

    /** What sync works with. */
    replica: { index: pages.index, pageNames, readPage, changePage, merge, changeIndex },
  };
}

export type Replica = RecordStore['replica'];
