import type { RunTarget } from '../../model/targets';
import type { RunKind } from '../../model/vocabulary';

/** A distance that takes less is made up with walking. */
export const MIN_RUN_MINUTES = 15;

/** Longest first. */
const REPEATS = [
  { fastM: 1000, recoveryM: 400 },
  { fastM: 800, recoveryM: 400 },
  { fastM: 600, recoveryM: 300 },
  { fastM: 400, recoveryM: 200 },
  { fastM: 200, recoveryM: 200 },
];
const USUAL_FAST_M = 400;
const FEWEST_REPEATS = 4;
const MOST_REPEATS = 10;

/** Short, relaxed bursts within an easy run. They keep some speed in a week with no intervals. */
export const STRIDES = { count: 4, fastM: 100, recoveryM: 200 };
const LEAST_KM_FOR_STRIDES = 3;

/** Warm-up and cool-down together. */
const EASY_ENDS = { leastM: 1400, share: 0.35 };

function intervalsWithin(distanceKm: number, longestFastM: number): RunTarget['intervals'] {
  const totalM = Math.round(distanceKm * 1000);
  const repeatsM = totalM - Math.max(EASY_ENDS.leastM, totalM * EASY_ENDS.share);
  return REPEATS.filter(({ fastM }) => fastM <= longestFastM)
    .map(({ fastM, recoveryM }) => {
      const count = Math.min(Math.floor(repeatsM / (fastM + recoveryM)), MOST_REPEATS);
      return { count, fastM, recoveryM };
    })
    .find(({ count }) => count >= FEWEST_REPEATS);
}

/**
 * A run whose minutes and repeats agree with its distance. Repeats are `fastM` long, or shorter
 * where too few would fit. Intervals with no room for any become an easy run. An easy run has
 * repeats only if `fastM` is a stride.
 */
export function runOfDistance(
  kind: RunKind,
  distanceKm: number,
  easySecPerKm: number,
  fastM = USUAL_FAST_M,
): RunTarget & { distanceKm: number; minutes: number } {
  // Fast repeats and slow recoveries average out at about the easy pace.
  const minutes = Math.max(MIN_RUN_MINUTES, Math.round((distanceKm * easySecPerKm) / 60));
  if (kind === 'easy' && fastM === STRIDES.fastM && distanceKm >= LEAST_KM_FOR_STRIDES) {
    return { kind, distanceKm, minutes, intervals: STRIDES };
  }
  if (kind !== 'interval') return { kind, distanceKm, minutes };

  const intervals = intervalsWithin(distanceKm, fastM);
  return intervals
    ? { kind, distanceKm, minutes, intervals }
    : { kind: 'easy', distanceKm, minutes };
}
