import type { RoutePoint } from '../model/runLog';
import { roundTo } from '../units/numbers';
import { isUsable, type Fix, type UsableFix } from './fix';
import { finalReading, odometerAt, readFix, type Odometer, type Reading } from './odometer';
import { clockAt, covers, nearestInstantIn, type Stretch } from './stretch';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/** A run being recorded. It is plain JSON, and its size does not grow with the run. */
export interface Track {
  /** The stretch that the clock is in, or was paused in. */
  stretch: Stretch;
  /** Earlier stretches that late fixes may yet arrive for. The odometer is in the first. */
  awaited: Stretch[];
  odometer: Odometer;
  lastFix: UsableFix | null;
  lastMovedAt: number | null;
}

/** A point of the route, with the run's distance and clock as they stood there. */
export interface TrackPoint extends RoutePoint {
  metres: number;
  seconds: number;
  stretch: number;
}

export interface TrackUpdate {
  track: Track;
  /** Only the new points. The caller keeps them, in order, for `summariseTrack`. */
  points: TrackPoint[];
}

export function startTrack(at: number): Track {
  return {
    stretch: { index: 0, from: at, to: null, secondsBefore: 0 },
    awaited: [],
    odometer: odometerAt(0),
    lastFix: null,
    lastMovedAt: null,
  };
}

function measuredStretch(track: Track): Stretch {
  return track.awaited[0] ?? track.stretch;
}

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
export function closingPoints(track: Track): TrackPoint[] {
  return pointsOf(finalReading(track.odometer), measuredStretch(track));
}

function enterStretch(track: Track, { index }: Stretch): TrackUpdate {
  if (index === measuredStretch(track).index) return { track, points: [] };
  const awaited = track.awaited.filter((stretch) => stretch.index >= index);
  const odometer = odometerAt(finalReading(track.odometer).odometer.metres);
  return { track: { ...track, awaited, odometer }, points: closingPoints(track) };
}

function addFix(before: Track, fix: UsableFix): TrackUpdate {
  const stretch = [before.stretch, ...before.awaited].find((each) => covers(each, fix.t));
  if (!stretch) return { track: before, points: [] };

  const { track, points } = enterStretch(before, stretch);
  const reading = readFix(track.odometer, fix);
  const moved = reading.odometer.metres > track.odometer.metres;
  const movedAt = moved ? reading.marks.at(-1)?.fix.t : track.lastMovedAt;
  return {
    track: { ...track, odometer: reading.odometer, lastMovedAt: movedAt ?? fix.t },
    points: [...points, ...pointsOf(reading, stretch)],
  };
}

/** Takes a batch in any order and however late: each fix is judged by its own time. */
export function addFixes(before: Track, fixes: readonly Fix[]): TrackUpdate {
  const usable = fixes.filter(isUsable).sort((a, b) => a.t - b.t);
  const points: TrackPoint[] = [];
  let track = before;
  for (const fix of usable) {
    const update = addFix(track, fix);
    track = update.track;
    points.push(...update.points);
  }
  return { track: { ...track, lastFix: usable.at(-1) ?? track.lastFix }, points };
}
