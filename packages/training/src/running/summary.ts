import type { RoutePoint, RunMeasures } from '../model/runLog';
import { groupBy } from '../units/lists';
import { roundTo } from '../units/numbers';
import { bestEffortsOf } from './bestEfforts';
import type { Fix } from './fix';
import { METRES_PER_KM } from './geo';
import { pauseTrack, resumeTrack } from './pauses';
import { movingSeconds } from './readouts';
import { simplifyRoute } from './simplifyRoute';
import { splitsOf } from './splits';
import { addFixes, closingPoints, startTrack, type Track, type TrackPoint } from './track';

/** Files such as GPX state no accuracy: the device that wrote them has dropped its poor fixes. */
const UNSTATED_ACCURACY_M = 5;

export type RecordedFix = RoutePoint & Partial<Pick<Fix, 'accuracy'>>;

export interface TrackSummary {
  distanceKm: number;
  measured: RunMeasures;
  /** The route to store. It is empty where the runner never moved. */
  stretches: RoutePoint[][];
}

/** Leaves out where the phone believed it was before it found the runner. */
function fromFirstMovement(stretch: TrackPoint[]): TrackPoint[] {
  const moved = stretch.findIndex(({ metres }) => metres !== stretch[0]?.metres);
  return moved === -1 ? [] : stretch.slice(moved - 1);
}

/** `accepted` is every point that this track has given out, in order. */
export function summariseTrack(track: Track, accepted: readonly TrackPoint[]): TrackSummary {
  const points = [...accepted, ...closingPoints(track)];
  const stretches = [...groupBy(points, (point) => point.stretch).values()]
    .map(fromFirstMovement)
    .filter(({ length }) => length > 0);
  return {
    distanceKm: roundTo((points.at(-1)?.metres ?? 0) / METRES_PER_KM, 3),
    measured: {
      splits: { km: splitsOf(points, 'km'), mi: splitsOf(points, 'mi') },
      bestEfforts: bestEffortsOf(stretches),
    },
    stretches: simplifyRoute(stretches),
  };
}

/** Measures a finished recording as the recorder would have. Between two lists is a pause. */
export function measureStretches(
  stretches: readonly (readonly RecordedFix[])[],
): TrackSummary & { durationSec: number } {
  let track = pauseTrack(startTrack(0), 0);
  const points: TrackPoint[][] = [];
  for (const stretch of stretches) {
    const [first] = stretch;
    if (!first) continue;
    const fixes = stretch.map(({ lat, lng, t, accuracy = UNSTATED_ACCURACY_M }) => {
      return { lat, lng, t, accuracy };
    });
    const end = fixes.reduce((latest, { t }) => Math.max(latest, t), first.t);
    const update = addFixes(resumeTrack(track, first.t), fixes);
    track = pauseTrack(update.track, end);
    points.push(update.points);
  }
  const durationSec = Math.round(movingSeconds(track, Infinity));
  return { ...summariseTrack(track, points.flat()), durationSec };
}
