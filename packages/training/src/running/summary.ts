import type { RoutePoint, RunMeasures } from '../model/runLog';
import { groupBy } from '../units/lists';
import { roundTo } from '../units/numbers';
import { bestEffortsOf } from './bestEfforts';
import type { Fix } from './fix';
import { METRES_PER_KM } from './geo';
import { simplifyRoute } from './simplifyRoute';
import { splitsOf } from './splits';
import { clockAt, stretchAfter, stretchesOf, type Stretch } from './stretch';
import { addFixes, closingPoints, NEW_TRACK, type TrackedRun, type TrackPoint } from './track';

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

function summarise(points: readonly TrackPoint[]): TrackSummary {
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

/** `recorded` is every point that `recordFixes` has given out for this run, in order. */
export function summariseRun(run: TrackedRun, recorded: readonly TrackPoint[]): TrackSummary {
  return summarise([...recorded, ...closingPoints(run.track, stretchesOf(run))]);
}

/** Measures a finished recording as the recorder would have. Between two lists is a pause. */
export function measureStretches(
  lists: readonly (readonly RecordedFix[])[],
): TrackSummary & { durationSec: number } {
  let track = NEW_TRACK;
  let seconds = 0;
  const stretches: Stretch[] = [];
  const points: TrackPoint[][] = [];
  for (const list of lists) {
    const [first] = list;
    if (!first) continue;
    const fixes = list.map(({ lat, lng, t, accuracy = UNSTATED_ACCURACY_M }) => {
      return { lat, lng, t, accuracy };
    });
    const end = fixes.reduce((latest, { t }) => Math.max(latest, t), first.t);
    const stretch = stretchAfter(stretches.at(-1), first.t, end);
    stretches.push(stretch);
    const update = addFixes(track, stretches, fixes);
    track = update.track;
    seconds = clockAt(stretch, end);
    points.push(update.points);
  }
  points.push(closingPoints(track, stretches));
  return { ...summarise(points.flat()), durationSec: Math.round(seconds) };
}
