import {
  activeSeconds,
  dayOf,
  type BodyArea,
  type Day,
  type Decision,
  type PlannedRef,
  type SessionClock,
} from '@plimsoll/training';

import type { Services } from '../../services';

interface SessionOrigin {
  title: string;
  planned?: PlannedRef;
  decision?: Decision;
}

/** What a workout and a run have in common while they are under way. */
export interface OpenSession extends SessionClock, SessionOrigin {
  id: string;
  day: Day;
  /** Goes up with each change by the trainee. A command made for an earlier turn is stale. */
  turn: number;
  /** Where it has hurt so far. */
  hurts: BodyArea[];
}

export function openSession(
  { title, planned, decision }: SessionOrigin,
  { clock, newId }: Pick<Services, 'clock' | 'newId'>,
): OpenSession {
  const startedAt = clock.now();
  return {
    id: newId(),
    day: dayOf(startedAt),
    startedAt,
    pauses: [],
    turn: 0,
    hurts: [],
    title,
    planned,
    decision,
  };
}

export function hurting<T extends OpenSession>(session: T, area: BodyArea): T {
  return { ...session, hurts: [...new Set([...session.hurts, area])] };
}

/** The fields that a workout and a run have in common once they are in history. */
export function closeSession(
  session: OpenSession,
  state: 'finished' | 'abandoned',
  endedAt: number,
) {
  const { id, day, title, startedAt, planned, decision } = session;
  const durationSec = activeSeconds(session, endedAt);
  const hurts = session.hurts.length > 0 ? session.hurts : undefined;
  return { id, day, title, state, startedAt, endedAt, durationSec, planned, decision, hurts };
}
