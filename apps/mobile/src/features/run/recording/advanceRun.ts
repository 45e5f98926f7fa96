import {
  activeSeconds,
  advanceSplits,
  pauseIfIdle,
  recordFixes,
  type Fix,
} from '@plimsoll/training';

import type { ActiveRun } from '../activeRun';
import { stepProgressAt } from '../runView';

/** A straight line across a shorter silence is close enough to the way that was run. */
const LEAST_GAP_SEC = 60;

/** The running time since the latest fix, where that is long enough to cost distance. */
export function gapUntil(run: ActiveRun, instant: number): number {
  const heardAt = run.track.lastFix?.t ?? run.startedAt;
  const silentSec = activeSeconds(run, instant) - activeSeconds(run, heardAt);
  return silentSec >= LEAST_GAP_SEC ? silentSec : 0;
}

function notingAutoPause(before: ActiveRun, after: ActiveRun): ActiveRun {
  if (after.pauses === before.pauses) return after;
  return { ...after, autoPausedFrom: after.pauses.at(-1)?.from };
}

export function withFixes(before: ActiveRun, fixes: readonly Fix[], now: number): ActiveRun {
  if (!before.usesGps) return before;
  const { run, points } = recordFixes(before, fixes, now);
  const heard = run.track.lastFix !== before.track.lastFix;
  const firstAt = Math.min(now, ...fixes.map(({ t }) => t));
  return {
    ...notingAutoPause(before, run),
    points: [...run.points, ...points],
    splits: advanceSplits(run.splits, points, run.unit),
    stepProgress: stepProgressAt(run, now),
    gapSec: run.gapSec + (heard ? gapUntil({ ...run, track: before.track }, firstAt) : 0),
  };
}

/** What time alone does: a timed step ends, or an idle run pauses. Otherwise it is the same run. */
export function withTimePassed(before: ActiveRun, now: number): ActiveRun {
  const run = before.usesGps ? notingAutoPause(before, pauseIfIdle(before, now)) : before;
  const stepProgress = stepProgressAt(run, now);
  return stepProgress.index === run.stepProgress.index ? run : { ...run, stepProgress };
}
