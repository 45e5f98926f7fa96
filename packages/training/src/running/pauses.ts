import { secondsBetween, type Fix } from './fix';
import { clockAt } from './stretch';
import { addFixes, type Track, type TrackUpdate } from './track';

export const AUTO_PAUSE_MINUTES = 30;

export function isTrackPaused({ stretch }: Track): boolean {
  return stretch.to !== null;
}

export function pauseTrack(track: Track, at: number): Track {
  if (isTrackPaused(track)) return track;
  return { ...track, stretch: { ...track.stretch, to: Math.max(at, track.stretch.from) } };
}

export function resumeTrack(track: Track, at: number): Track {
  const { stretch } = track;
  if (stretch.to === null) return track;
  const secondsBefore = clockAt(stretch, stretch.to);
  return {
    ...track,
    stretch: { index: stretch.index + 1, from: at, to: null, secondsBefore },
    awaited: [...track.awaited, stretch],
  };
}

/**
 * Pauses a run that has stopped moving, as from its last movement. A run that has never had a fix,
 * as on a treadmill, cannot sense movement and is left alone.
 */
export function pauseIfIdle(track: Track, now: number): Track {
  if (track.lastMovedAt === null) return track;
  const idleSince = Math.max(track.lastMovedAt, track.stretch.from);
  const idle = secondsBetween(idleSince, now) >= AUTO_PAUSE_MINUTES * 60;
  return idle ? pauseTrack(track, idleSince) : track;
}

/**
 * Adds a batch from the phone. Idleness is judged by the batch's own times, and before it too, so
 * that a run left open overnight is not joined to wherever the phone wakes up.
 */
export function recordFixes(track: Track, fixes: readonly Fix[], now: number): TrackUpdate {
  const times = fixes.map(({ t }) => Math.min(t, now));
  const earliest = Math.min(now, ...times);
  const update = addFixes(pauseIfIdle(track, earliest), fixes);
  return { ...update, track: pauseIfIdle(update.track, Math.max(earliest, ...times)) };
}
