import { metresBetween, type RoutePoint } from '@plimsoll/training';

/** A watch that saves power still writes a point this often, so a shorter gap is only a new lap. */
const LONGEST_LAP_GAP_SEC = 10;

/** Most watches start no segment at a pause. They leave a gap in which the runner hardly moved. */
const UNMARKED_PAUSE = { seconds: 60, metresPerSecond: 0.3 };

function isPause(from: RoutePoint, to: RoutePoint, newSegment: boolean): boolean {
  const seconds = (to.t - from.t) / 1000;
  if (newSegment) return seconds > LONGEST_LAP_GAP_SEC;
  return (
    seconds > UNMARKED_PAUSE.seconds &&
    metresBetween(from, to) < seconds * UNMARKED_PAUSE.metresPerSecond
  );
}

/** Joins segments that are laps, and parts the points at each pause. */
export function stretchesOf(segments: readonly RoutePoint[][]): RoutePoint[][] {
  const stretches: RoutePoint[][] = [];
  for (const segment of segments) {
    segment.forEach((point, index) => {
      const stretch = stretches.at(-1);
      const last = stretch?.at(-1);
      if (stretch && last && !isPause(last, point, index === 0)) stretch.push(point);
      else stretches.push([point]);
    });
  }
  return stretches;
}

/** Long enough that GPS noise and times rounded to the second even out. */
const PACE_WINDOW_MS = 20_000;
const STANDING_SEC_PER_KM = 2000;

/**
 * The median pace while moving. It comes from the raw points, because the recorder's own measure
 * drops whatever is too fast for a runner.
 */
export function usualSecondsPerKm(stretches: readonly RoutePoint[][]): number {
  const paces = [];
  for (const stretch of stretches) {
    let [from] = stretch;
    for (const to of stretch) {
      if (!from || to.t - from.t < PACE_WINDOW_MS) continue;
      // Milliseconds a metre are seconds a kilometre.
      paces.push((to.t - from.t) / metresBetween(from, to));
      from = to;
    }
  }
  const moving = paces.filter((pace) => pace < STANDING_SEC_PER_KM).sort((a, b) => a - b);
  return moving[Math.floor(moving.length / 2)] ?? Infinity;
}
