import type { RoutePoint } from '../model/runLog';
import { roundTo } from '../units/numbers';
import type { SessionClock } from '../units/sessionClock';
import { isUsable, type Fix, type UsableFix } from './fix';
import { finalReading, odometerAt, readFix, type Odometer, type Reading } from './odometer';
import { clockAt, covers, nearestInstantIn, type Stretch } from './stretch';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/** What GPS has measured of a run. It is plain JSON, and its size does not grow with the run. */
export interface Track {
  /** The stretch that the odometer is in. Late fixes can keep it behind the clock. */
  stretchIndex: number;
  odometer: Odometer;
  /** The newest usable fix from the phone, also during a pause. */
  lastFix: UsableFix | null;
  lastMovedAt: number | null;
}

export interface TrackedRun extends SessionClock {
  track: Track;
}

/** A point of the route, with the run's distance and clock as they stood there. */
export interface TrackPoint extends RoutePoint {
  metres: number;
  seconds: number;
  stretch: number;
}

interface TrackUpdate {
  track: Track;
  points: TrackPoint[];
}

export const NEW_TRACK: Track = {
  stretchIndex: 0,
  odometer: odometerAt(0),
  lastFix: null,
  lastMovedAt: null,
};

function pointsOf({ marks }: Reading, stretch: Stretch): TrackPoint[] {
  return marks.map(({ fix, metres }) => ({
    lat: roundTo(fix.lat, COORDINATE_DECIMALS),
    lng: roundTo(fix.lng, COORDINATE_DECIMALS),
    t: Math.round(nearestInstantIn(stretch, fix.t)),
    metres: roundTo(metres, 2),
    seconds: roundTo(clockAt(stretch, fix.t), 2),
    stretch: stretch.index,
  }));
}

/** The points that the route would end on if no more fixes came. */
export function closingPoints(track: Track, stretches: readonly Stretch[]): TrackPoint[] {
  const stretch = stretches[track.stretchIndex];
  return stretch ? pointsOf(finalReading(track.odometer), stretch) : [];
}

function enterStretch(
  track: Track,
  stretches: readonly Stretch[],
  stretchIndex: number,
): TrackUpdate {
  if (stretchIndex === track.stretchIndex) return { track, points: [] };
  const odometer = odometerAt(finalReading(track.odometer).odometer.metres);
  return { track: { ...track, stretchIndex, odometer }, points: closingPoints(track, stretches) };
}

function addFix(before: Track, stretches: readonly Stretch[], fix: UsableFix): TrackUpdate {
  const stretch = stretches.findLast((each) => covers(each, fix.t));
  if (!stretch || stretch.index < before.stretchIndex) return { track: before, points: [] };

  const { track, points } = enterStretch(before, stretches, stretch.index);
  const reading = readFix(track.odometer, fix);
  const moved = reading.odometer.metres > track.odometer.metres;
  const movedAt = moved ? reading.marks.at(-1)?.fix.t : track.lastMovedAt;
  return {
    track: { ...track, odometer: reading.odometer, lastMovedAt: movedAt ?? fix.t },
    points: [...points, ...pointsOf(reading, stretch)],
  };
}

/** Takes a batch in any order and however late: each fix is judged by its own time. */
export function addFixes(
  before: Track,
  stretches: readonly Stretch[],
  fixes: readonly Fix[],
): TrackUpdate {
  const usable = fixes.filter(isUsable).sort((a, b) => a.t - b.t);
  const points: TrackPoint[] = [];
  let track = before;
  for (const fix of usable) {
    const update = addFix(track, stretches, fix);
    track = update.track;
    points.push(...update.points);
  }
  return { track, points };
}
