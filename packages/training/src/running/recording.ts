import { paused } from '../units/sessionClock';
import { isUsable, secondsBetween, type Fix, type UsableFix } from './fix';
import { runningSince, stretchesOf } from './stretch';
import { addFixes, type TrackedRun, type TrackPoint } from './track';

export const AUTO_PAUSE_MINUTES = 30;

/**
 * Pauses a run that has stopped moving, as from its last movement. A run that has never had a fix,
 * as on a treadmill, cannot sense movement and is left alone.
 */
export function pauseIfIdle<T extends TrackedRun>(run: T, now: number): T {
  if (run.track.lastMovedAt === null) return run;
  const idleSince = Math.max(run.track.lastMovedAt, runningSince(run));
  const idle = secondsBetween(idleSince, now) >= AUTO_PAUSE_MINUTES * 60;
  return idle ? paused(run, idleSince) : run;
}

/** A late batch does not turn this back, and a fix dated ahead counts as heard now. */
function newestFix(known: UsableFix | null, fixes: readonly Fix[], now: number): UsableFix | null {
  return fixes
    .filter(isUsable)
    .map((fix) => ({ ...fix, t: Math.min(fix.t, now) }))
    .reduce((newest, fix) => (newest && newest.t > fix.t ? newest : fix), known);
}

/**
 * Adds a batch from the phone. Idleness is judged by the batch's own times, and before it too, so
 * that a run left open overnight is not joined to wherever the phone wakes up. `points` are only
 * the new ones: the caller keeps them, in order, for `summariseRun`.
 */
export function recordFixes<T extends TrackedRun>(
  before: T,
  fixes: readonly Fix[],
  now: number,
): { run: T; points: TrackPoint[] } {
  const times = fixes.map(({ t }) => Math.min(t, now));
  const earliest = Math.min(now, ...times);
  const run = pauseIfIdle(before, earliest);
  const lastFix = newestFix(run.track.lastFix, fixes, now);
  const { track, points } = addFixes({ ...run.track, lastFix }, stretchesOf(run), fixes);
  return { run: pauseIfIdle({ ...run, track }, Math.max(earliest, ...times)), points };
}
