import type { DistanceUnit } from '../model/vocabulary';
import { KM_PER } from '../units/measures';
import { roundTo } from '../units/numbers';
import { METRES_PER_KM } from './geo';
import type { TrackPoint } from './track';

/** A run this much short of 5 km is shown as 5.00 km, so it gets its fifth split and its record. */
export const ROUNDING_M = 5;

/** A run's distance and clock at one moment. */
export type RunTotals = Pick<TrackPoint, 'metres' | 'seconds'>;

export const RUN_START: RunTotals = { metres: 0, seconds: 0 };

export function metresPer(unit: DistanceUnit): number {
  return KM_PER[unit] * METRES_PER_KM;
}

/** The moment between two others at which the distance, or the clock, reached a value. */
export function totalsAt(
  from: RunTotals,
  to: RunTotals,
  measure: keyof RunTotals,
  value: number,
): RunTotals {
  const span = to[measure] - from[measure];
  const share = span > 0 ? (value - from[measure]) / span : 1;
  return {
    metres: from.metres + share * (to.metres - from.metres),
    seconds: from.seconds + share * (to.seconds - from.seconds),
  };
}

export function secondsAt(points: readonly RunTotals[], metres: number): number {
  let low = 1;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((points[middle]?.metres ?? Infinity) < metres) low = middle + 1;
    else high = middle;
  }
  const [from, to] = [points[low - 1], points[low]];
  return from && to ? totalsAt(from, to, 'metres', metres).seconds : 0;
}

/** Seconds for each whole kilometre or mile. */
export function splitsOf(points: readonly RunTotals[], unit: DistanceUnit): number[] {
  const length = Math.floor(((points.at(-1)?.metres ?? 0) + ROUNDING_M) / metresPer(unit));
  const clocks = Array.from({ length }, (_, i) => secondsAt(points, (i + 1) * metresPer(unit)));
  return clocks.map((clock, i) => roundTo(clock - (clocks[i - 1] ?? 0), 1));
}
