import { clamp } from '../units/numbers';
import type { SessionClock } from '../units/sessionClock';
import { secondsBetween } from './fix';

/** The time from a start or a resume to the next pause. */
export interface Stretch {
  /** Its place in the run, from 0. */
  index: number;
  from: number;
  /** Null while the clock runs. */
  to: number | null;
  /** The run's clock at `from`. */
  secondsBefore: number;
}

export function covers({ from, to }: Stretch, instant: number): boolean {
  return instant >= from && (to === null || instant <= to);
}

export function nearestInstantIn({ from, to }: Stretch, instant: number): number {
  return clamp(instant, from, to ?? Infinity);
}

/** The run's clock, which leaves pauses out. */
export function clockAt(stretch: Stretch, instant: number): number {
  return stretch.secondsBefore + secondsBetween(stretch.from, nearestInstantIn(stretch, instant));
}

export function stretchAfter(last: Stretch | undefined, from: number, to: number | null): Stretch {
  if (!last) return { index: 0, from, to, secondsBefore: 0 };
  return { index: last.index + 1, from, to, secondsBefore: clockAt(last, Infinity) };
}

export function stretchesOf({ startedAt, pauses }: SessionClock): Stretch[] {
  const starts = [startedAt, ...pauses.flatMap(({ until }) => until ?? [])];
  const stretches: Stretch[] = [];
  for (const [index, from] of starts.entries()) {
    stretches.push(stretchAfter(stretches.at(-1), from, pauses[index]?.from ?? null));
  }
  return stretches;
}

/** The start, or the latest resume. */
export function runningSince({ startedAt, pauses }: SessionClock): number {
  return pauses.findLast(({ until }) => until !== undefined)?.until ?? startedAt;
}
