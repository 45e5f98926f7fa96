import type { Day, Entry } from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

import { StorageError } from './jsonStorage';
import { ACTIVE } from './pages';
import { createQueue } from './queue';
import type { RecordStore } from './recordStore';
import type { UserStorage } from './userStorage';

const pieceName = (index: number) => `${ACTIVE}/${index}`;
const pieceNames = (count = 0) => Array.from({ length: count }, (_, index) => pieceName(index));

interface Storable {
  /** The id and day that the session will have in history. */
  id: string;
  day: Day;
  /** How many pieces it has put aside with `writePiece`. */
  pieces?: number;
}

type Revise<T> = (session: T) => T | Promise<T>;

export type ActiveStore<T extends Storable> = Awaited<ReturnType<typeof openActiveStore<T>>>;

/**
 * The one session under way. It is never synced. Changes run one at a time and name their
 * session, so one that arrives late cannot touch the session that came after.
 */
export async function openActiveStore<T extends Storable>(
  storage: UserStorage,
  records: RecordStore,
) {
  const stored = await storage.read<T>(ACTIVE);
  // A crash while finishing can leave the session both here and in its month.
  const ended = stored && (await records.find({ kind: 'session', id: stored.id, day: stored.day }));
  const state = createStore<{ session: T | null }>(() => ({ session: ended ? null : stored }));
  const inTurn = createQueue();

  // A save that was cut short can leave one piece more than the session counts. The pieces go
  // first, since nothing else knows of them.
  const forget = ({ pieces = 0 }: T) =>
    storage.inOrder(() => storage.remove([...pieceNames(pieces + 1), ACTIVE]));
  // The session is safe in history, and the next launch tries again.
  const forgetSaved = (session: T) => forget(session).catch(() => undefined);
  if (ended) await forgetSaved(stored);

  async function writeThenShow(session: T): Promise<void> {
    await storage.inOrder(() => storage.write(ACTIVE, session));
    state.setState({ session });
  }

  function withSession(id: string, task: (session: T) => Promise<void>): Promise<void> {
    return inTurn(async () => {
      const { session } = state.getState();
      if (session?.id === id) await task(session);
    });
  }

  return {
    state,

    start: (session: T) =>
      inTurn(async () => {
        if (state.getState().session) throw new StorageError('Finish your open session first.');
        await writeThenShow(session);
      }),

    /** One write. Returning the same session writes nothing. */
    update: (id: string, revise: Revise<T>) =>
      withSession(id, async (session) => {
        const next = await revise(session);
        if (next !== session) await writeThenShow(next);
      }),

    /** For a run's fixes between two saves. The next `update` writes them. */
    updateUnsaved: (id: string, revise: Revise<T>) =>
      withSession(id, async (session) => state.setState({ session: await revise(session) })),

    /** Saves what the session leaves behind, then forgets it. Null leaves it under way. */
    end: (id: string, outcome: (session: T) => Entry[] | null | Promise<Entry[] | null>) =>
      withSession(id, async (session) => {
        const entries = await outcome(session);
        if (entries === null) return;
        await records.save(entries);
        await (entries.length > 0 ? forgetSaved(session) : forget(session));
        state.setState({ session: null });
      }),

    /** Keeps a run's older points out of the value that is rewritten every few seconds. */
    writePiece: <P>(index: number, piece: readonly P[]) =>
      storage.inOrder(() => storage.write(pieceName(index), piece)),

    async readPieces<P>(session: T): Promise<P[]> {
      const pieces = await storage.inOrder(() =>
        Promise.all(pieceNames(session.pieces).map(storage.read<P[]>)),
      );
      return pieces.flatMap((piece) => piece ?? []);
    },
  };
}
