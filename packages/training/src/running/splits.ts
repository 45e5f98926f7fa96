import { RECORD_DISTANCES_KM, type BestEffort } from '../model/runLog';
import type { DistanceUnit } from '../model/vocabulary';
import { KM_PER } from '../units/measures';
import { roundTo } from '../units/numbers';
import { TOP_SPEED } from './gate';
import { METRES_PER_KM } from './geo';
import type { TrackPoint } from './track';

/** A run this much short of 5 km is shown as 5.00 km, so it gets its fifth split and its record. */
const ROUNDING_M = 5;

/** A run's distance and clock at one moment. */
export type RunTotals = Pick<TrackPoint, 'metres' | 'seconds'>;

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

function secondsAt(points: readonly RunTotals[], metres: number): number {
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

/** Infinity where the stretch is too short, or was covered faster than anyone can run. */
function fastestSeconds(stretch: readonly RunTotals[], length: number): number {
  const start = stretch[0]?.metres ?? 0;
  const end = (stretch.at(-1)?.metres ?? 0) + ROUNDING_M;
  // Speed is even between two points, so the fastest window starts or ends on one.
  const starting = stretch
    .filter(({ metres }) => metres + length <= end)
    .map(({ metres, seconds }) => secondsAt(stretch, metres + length) - seconds);
  const ending = stretch
    .filter(({ metres }) => metres - length >= start)
    .map(({ metres, seconds }) => seconds - secondsAt(stretch, metres - length));
  return [...starting, ...ending]
    .filter((seconds) => seconds >= length / TOP_SPEED)
    .reduce((best, seconds) => Math.min(best, seconds), Infinity);
}

export function bestEffortsOf(stretches: readonly (readonly RunTotals[])[]): BestEffort[] {
  return RECORD_DISTANCES_KM.flatMap((distanceKm) => {
    const times = stretches.map((stretch) => fastestSeconds(stretch, distanceKm * METRES_PER_KM));
    const seconds = Math.min(...times);
    return Number.isFinite(seconds) ? [{ distanceKm, seconds: roundTo(seconds, 1) }] : [];
  });
}
