import { sum } from './numbers';

/** A session's time is kept as instants, so it stays right while the app is asleep. */
export interface SessionClock {
  startedAt: number;
  /** The last has no `until` while the session is paused. */
  pauses: readonly { from: number; until?: number }[];
}

/** Undefined while the clock runs. */
export function pausedSince({ pauses }: SessionClock): number | undefined {
  return pauses.find(({ until }) => until === undefined)?.from;
}

export function isPaused(clock: SessionClock): boolean {
  return pausedSince(clock) !== undefined;
}

/** Whole seconds from the start to `now`, leaving out the pauses. */
export function activeSeconds({ startedAt, pauses }: SessionClock, now: number): number {
  const pausedMs = sum(
    pauses.map(({ from, until = now }) => Math.max(0, Math.min(until, now) - from)),
  );
  return Math.max(0, Math.floor((now - startedAt - pausedMs) / 1000));
}

/** When the clock would have read 0:00, had it run without the pauses that have ended. */
export function clockZero({ startedAt, pauses }: SessionClock): number {
  return startedAt + sum(pauses.map(({ from, until = from }) => Math.max(0, until - from)));
}

export function paused<T extends SessionClock>(session: T, from: number): T {
  return isPaused(session) ? session : { ...session, pauses: [...session.pauses, { from }] };
}

export function resumed<T extends SessionClock>(session: T, until: number): T {
  if (!isPaused(session)) return session;
  return { ...session, pauses: session.pauses.map((pause) => ({ until, ...pause })) };
}
