import { paused } from '../units/sessionClock';
import { secondsBetween, type Fix } from './fix';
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
  const { track, points } = addFixes(run.track, stretchesOf(run), fixes);
  return { run: pauseIfIdle({ ...run, track }, Math.max(earliest, ...times)), points };
}
