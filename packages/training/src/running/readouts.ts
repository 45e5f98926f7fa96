import { secondsBetween } from './fix';
import { METRES_PER_KM } from './geo';
import { finalReading } from './odometer';
import { isTrackPaused } from './pauses';
import { clockAt } from './stretch';
import type { Track } from './track';

const GOOD_ACCURACY_M = 12;
/** A fix or a movement longer ago than this says nothing about the present. */
const CURRENT_SEC = 30;

export type GpsQuality = 'searching' | 'good' | 'weak' | 'lost';

/** The run's clock, which leaves pauses out. */
export function movingSeconds(track: Track, now: number): number {
  return clockAt(track.stretch, now);
}

/** The distance that the run would be saved with if it ended now. */
export function trackMetres(track: Track): number {
  return finalReading(track.odometer).odometer.metres;
}

/** Seconds a kilometre. Null while paused, standing or without a signal. */
export function currentPace(track: Track, now: number): number | null {
  const { leg, speed } = track.odometer;
  if (!leg || !speed || isTrackPaused(track) || leg.start.t < track.stretch.from) return null;
  return secondsBetween(leg.start.t, now) > CURRENT_SEC ? null : METRES_PER_KM / speed;
}

export function gpsQuality({ lastFix }: Track, now: number): GpsQuality {
  if (!lastFix) return 'searching';
  if (secondsBetween(lastFix.t, now) > CURRENT_SEC) return 'lost';
  return lastFix.accuracy <= GOOD_ACCURACY_M ? 'good' : 'weak';
}
