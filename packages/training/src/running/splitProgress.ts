import type { DistanceUnit } from '../model/vocabulary';
import { metresPer, RUN_START, totalsAt, type RunTotals } from './splits';

/** The latest whole kilometre or mile of a run under way. It is plain JSON. */
export interface SplitProgress {
  count: number;
  splitSec: number;
  /** The run's clock when that split ended. */
  clockSec: number;
  latest: RunTotals;
}

export const NO_SPLITS: SplitProgress = { count: 0, splitSec: 0, clockSec: 0, latest: RUN_START };

/** Takes the track's new points, so that a split is called out with the time it is saved with. */
export function advanceSplits(
  progress: SplitProgress,
  points: readonly RunTotals[],
  unit: DistanceUnit,
): SplitProgress {
  let { count, splitSec, clockSec, latest } = progress;
  for (const point of points) {
    while (point.metres >= (count + 1) * metresPer(unit)) {
      count += 1;
      splitSec = totalsAt(latest, point, 'metres', count * metresPer(unit)).seconds - clockSec;
      clockSec += splitSec;
    }
    latest = { metres: point.metres, seconds: point.seconds };
  }
  return { count, splitSec, clockSec, latest };
}
