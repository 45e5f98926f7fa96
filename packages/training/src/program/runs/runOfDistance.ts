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

/** Longer bursts, with as much easy running after each. Longest first. */
const SURGES_M = [400, 300, 200];
/** A run that is itself 80% easy cannot tip its week under 80%. */
const MOST_SHARE_IN_SURGES = 0.2;
const MOST_SURGES = 6;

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

function burstsWithin(distanceKm: number, longestFastM: number): RunTarget['intervals'] {
  const surgingM = Math.round(distanceKm * 1000 * MOST_SHARE_IN_SURGES);
  const surges = SURGES_M.filter((fastM) => fastM <= longestFastM)
    .map((fastM) => {
      const count = Math.min(Math.floor(surgingM / fastM), MOST_SURGES);
      return { count, fastM, recoveryM: fastM };
    })
    .find(({ count }) => count >= FEWEST_REPEATS);
  return surges ?? (distanceKm >= LEAST_KM_FOR_STRIDES ? STRIDES : undefined);
}

/**
 * A run whose minutes and repeats agree with its distance. Repeats are `fastM` long, or shorter
 * where too few would fit. Intervals with no room for any become an easy run. An easy run has
 * strides or surges only if it is given a `fastM`.
 */
export function runOfDistance(
  kind: RunKind,
  distanceKm: number,
  easySecPerKm: number,
  fastM?: number,
): RunTarget & { distanceKm: number; minutes: number } {
  // Fast repeats and slow recoveries average out at about the easy pace.
  const minutes = Math.max(MIN_RUN_MINUTES, Math.round((distanceKm * easySecPerKm) / 60));
  const bursts = kind === 'easy' && fastM && burstsWithin(distanceKm, fastM);
  if (bursts) return { kind, distanceKm, minutes, intervals: bursts };
  if (kind !== 'interval') return { kind, distanceKm, minutes };

  const intervals = intervalsWithin(distanceKm, fastM ?? USUAL_FAST_M);
  return intervals
    ? { kind, distanceKm, minutes, intervals }
    : { kind: 'easy', distanceKm, minutes };
}
