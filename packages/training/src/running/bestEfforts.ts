import { RECORD_DISTANCES_KM, type BestEffort } from '../model/runLog';
import { roundTo } from '../units/numbers';
import { TOP_SPEED } from './gate';
import { METRES_PER_KM } from './geo';
import { ROUNDING_M, secondsAt, type RunTotals } from './splits';

/** Whoever beats the top speed for this far is riding home with the run still going. */
const RIDE_M = 500;

function partsOnFoot(stretch: readonly RunTotals[]): RunTotals[][] {
  const start = stretch[0]?.metres ?? 0;
  const end = stretch.at(-1)?.metres ?? 0;
  const ridesFrom = (metres: number) =>
    metres >= start &&
    metres + RIDE_M <= end &&
    secondsAt(stretch, metres + RIDE_M) - secondsAt(stretch, metres) < RIDE_M / TOP_SPEED;

  const parts: RunTotals[][] = [[]];
  for (const point of stretch) {
    if (ridesFrom(point.metres) || ridesFrom(point.metres - RIDE_M)) parts.push([]);
    else parts.at(-1)?.push(point);
  }
  return parts.filter(({ length }) => length > 0);
}

/** Infinity where the stretch is too short. */
function fastestSeconds(stretch: readonly RunTotals[], length: number): number {
  const start = stretch[0]?.metres ?? 0;
  const end = (stretch.at(-1)?.metres ?? 0) + ROUNDING_M;
  // Speed is even between two points, so the fastest window starts or ends on one.
  const starting = stretch
    .filter(({ metres }) => metres + length <= end)
    .map(({ metres, seconds }) => secondsAt(stretch, metres + length) - seconds);
  const ending = stretch
    .filter(({ metres }) => metres - length >= start)
    .map(({ metres, seconds }) => seconds - secondsAt(stretch, metres - length));
  return [...starting, ...ending].reduce((best, seconds) => Math.min(best, seconds), Infinity);
}

export function bestEffortsOf(stretches: readonly (readonly RunTotals[])[]): BestEffort[] {
  const parts = stretches.flatMap(partsOnFoot);
  return RECORD_DISTANCES_KM.flatMap((distanceKm) => {
    const times = parts.map((part) => fastestSeconds(part, distanceKm * METRES_PER_KM));
    const seconds = Math.min(...times);
    return Number.isFinite(seconds) ? [{ distanceKm, seconds: roundTo(seconds, 1) }] : [];
  });
}
