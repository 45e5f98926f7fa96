import type { Account } from '../../../context/account';
import type { ActiveSession } from '../../session/activeSession';
import type { ActiveRun } from '../activeRun';

const SAVE_EVERY_MS = 10_000;
/** About a kilometre. It bounds the write that is made every few seconds. */
const POINTS_IN_A_PIECE = 50;

type Active = Account['active'];
type ReviseRun = (run: ActiveRun) => ActiveRun | Promise<ActiveRun>;

export function asRun(session: ActiveSession | null): ActiveRun | null {
  return session?.type === 'run' ? session : null;
}

export function currentRun(active: Active): ActiveRun | null {
  return asRun(active.state.getState().session);
}

const onlyRuns = (revise: ReviseRun) => (session: ActiveSession) =>
  session.type === 'run' ? revise(session) : session;

/** The change shows once it is written. */
export function changeRun(active: Active, id: string, revise: ReviseRun): Promise<void> {
  return active.update(id, onlyRuns(revise));
}

/** The change shows at once, and is written by the next save. */
export function changeRunUnsaved(active: Active, id: string, revise: ReviseRun): Promise<void> {
  return active.updateUnsaved(id, onlyRuns(revise));
}

/** Where storage refuses a new piece, the points stay in the run and are saved with it. */
async function withPointsPutAside(active: Active, run: ActiveRun): Promise<ActiveRun> {
  if (run.points.length < POINTS_IN_A_PIECE) return run;
  try {
    await active.writePiece(run.pieces, run.points);
    return { ...run, points: [], pieces: run.pieces + 1 };
  } catch {
    return run;
  }
}

/** Writes the run as it stands. A failure is kept on the run, for the screen to show. */
export function saveRun(active: Active, id: string, now: number): Promise<void> {
  return changeRun(active, id, ({ saveError, ...run }) =>
    withPointsPutAside(active, { ...run, saveTriedAt: now }),
  ).catch(({ message }: Error) =>
    changeRunUnsaved(active, id, (run) => ({ ...run, saveTriedAt: now, saveError: message })),
  );
}

export async function saveRunIfDue(active: Active, now: number): Promise<void> {
  const run = currentRun(active);
  // Either way, since the phone's clock can be set back.
  if (run && Math.abs(now - run.saveTriedAt) >= SAVE_EVERY_MS) await saveRun(active, run.id, now);
}
