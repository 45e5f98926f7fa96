import {
  isPaused,
  trainingEntities,
  type Entry,
  type ServerEntities,
  type User,
} from '@plimsoll/training';

import type { Account } from '../../context/account';
import { finishRun } from '../run/recording/finishRun';
import type { ActiveSession } from '../session/activeSession';
import { finishWorkout } from '../workout/finishWorkout';

const MISSING = {
  entities: ['coachMessages', 'partnerName', 'partnerships', 'cheers'],
  reason: 'Only the server holds these, and it did not answer. Export again when you are online.',
} satisfies { entities: (keyof ServerEntities)[]; reason: string };

async function entriesSoFar(open: ActiveSession, { active }: Account, now: number) {
  return open.type === 'run' ? finishRun(open, active, now) : finishWorkout(open, now);
}

/** From the phone's records, not the server's, so that unsent work is in it. */
async function phoneEntities(account: Account, userId: string, now: number) {
  const { session: open } = account.active.state.getState();
  const soFar: Entry[] = open ? await entriesSoFar(open, account, now) : [];
  const saved = await account.records.readAll();
  // It may have been finished from the wrist while the records were read.
  if (!open || saved.some(({ kind, id }) => kind === 'session' && id === open.id)) {
    return trainingEntities(userId, saved);
  }

  const entities = trainingEntities(userId, [...saved, ...soFar]);
  const state = isPaused(open) ? 'paused' : 'inProgress';
  const completedSessions = entities.completedSessions.map((session) =>
    session.id === open.id ? { ...session, state, endedAt: null } : session,
  );
  return { ...entities, completedSessions };
}

/** Every entity of the account. Where the server's are out of reach, `missing` names them. */
export async function collectExport(account: Account, user: User, now: number) {
  const [fromServer, fromPhone] = await Promise.all([
    account.api<ServerEntities>('GET', '/export?only=server').catch(() => null),
    phoneEntities(account, user.id, now),
  ]);
  return { missing: fromServer ? undefined : MISSING, user, ...fromServer, ...fromPhone };
}
