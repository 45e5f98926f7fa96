import { isPaused } from '../units/sessionClock';
import { isUsable, secondsBetween, type Fix } from './fix';
import { METRES_PER_KM } from './geo';
import { finalReading } from './odometer';
import { runningSince } from './stretch';
import type { Track, TrackedRun } from './track';

const GOOD_ACCURACY_M = 12;
/** A fix or a movement longer ago than this says nothing about the present. */
const CURRENT_SEC = 30;

export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

/** The distance that the run would be saved with if it ended now. */
export function trackMetres(track: Track): number {
  return finalReading(track.odometer).odometer.metres;
}

/** Seconds a kilometre. Null while paused, standing or without a signal. */
export function currentPace(run: TrackedRun, now: number): number | null {
  const { leg, speed } = run.track.odometer;
  if (!leg || !speed || isPaused(run) || leg.start.t < runningSince(run)) return null;
  return secondsBetween(leg.start.t, now) > CURRENT_SEC ? null : METRES_PER_KM / speed;
}

export function gpsQuality(lastFix: Fix | null, now: number): GpsQuality {
  if (!lastFix || !isUsable(lastFix)) return 'searching';
  if (secondsBetween(lastFix.t, now) > CURRENT_SEC) return 'lost';
  return lastFix.accuracy <= GOOD_ACCURACY_M ? 'good' : 'weak';
}
