import { easyPaceSecPerKm } from '../program';
import type { StepEffort } from './steps';

/** In seconds a kilometre. */
export interface PaceRange {
  fastest: number;
  slowest: number;
}

/** As multiples of 5 km race pace for a fast step, and of easy pace for the others. */
const PACE_RATIOS = {
  gentle: { fastest: 1, slowest: 1.15 },
  easy: { fastest: 0.94, slowest: 1.06 },
  fast: { fastest: 0.95, slowest: 1.01 },
};

export function easyPaceFor(best5kSec: number): number {
  return easyPaceSecPerKm({ recent5kSec: best5kSec, weeklyRunKm: 0 });
}

/** Null for a walk, and until the trainee has a recent best. */
export function paceRange(effort: StepEffort, best5kSec: number | null): PaceRange | null {
  if (effort === 'walk' || best5kSec === null) return null;
  const pace = effort === 'fast' ? best5kSec / 5 : easyPaceFor(best5kSec);
  const { fastest, slowest } = PACE_RATIOS[effort];
  return { fastest: Math.round(pace * fastest), slowest: Math.round(pace * slowest) };
}

/** A pace from GPS wobbles by about this many seconds a kilometre. */
const PACE_SLACK_SEC = 8;

export type PaceVerdict = 'onPace' | 'tooFast' | 'tooSlow';

/** Only a fast step can be too slow. Null where there is nothing to say. */
export function paceVerdict(
  pace: number,
  effort: StepEffort,
  best5kSec: number | null,
): PaceVerdict | null {
  const range = paceRange(effort, best5kSec);
  if (!range) return null;
  if (pace < range.fastest - PACE_SLACK_SEC) return 'tooFast';
  if (pace <= range.slowest + PACE_SLACK_SEC) return 'onPace';
  return effort === 'fast' ? 'tooSlow' : null;
}
