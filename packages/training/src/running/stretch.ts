import { clamp } from '../units/numbers';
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
