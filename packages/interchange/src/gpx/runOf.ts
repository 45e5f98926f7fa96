import {
  dayOf,
  formatDay,
  formatNumber,
  MAX_NOTES,
  measureStretches,
  type RoutePoint,
} from '@plimsoll/training';
import { secondsInHour } from 'date-fns/constants';

import { MAX_NAME, type Fit } from '../fitText';
import type { FoundRun } from '../found';
import { isPlausibleRun, isPlausibleStart } from '../plausible';
import type { Problem } from '../problems';
import { isRidingPace } from './sport';
import { stretchesOf, usualSecondsPerKm } from './stretches';
import type { GpxTrack } from './xml';

/** One outing: a track, and any that carry straight on from it. */
export interface Recording {
  track: GpxTrack;
  segments: RoutePoint[][];
  startedAt: number;
  endedAt: number;
}

export function runOf(
  { track, segments, startedAt, endedAt }: Recording,
  now: number,
  fit: Fit,
): FoundRun | Problem {
  const day = dayOf(startedAt);
  if (!isPlausibleStart(endedAt, now)) {
    return {
      problem: `This run is dated ${formatDay(dayOf(endedAt), 'd MMMM yyyy')}, which is in the future.`,
    };
  }
  const recorded = stretchesOf(segments);
  const pace = usualSecondsPerKm(recorded);
  if (isRidingPace(track, pace)) {
    return { problem: `At ${formatNumber(secondsInHour / pace)} km/h this is a ride, not a run.` };
  }
  const { distanceKm, durationSec, measured, stretches } = measureStretches(recorded);
  if (distanceKm === 0) return { problem: 'This track covers no distance.' };
  if (!isPlausibleRun(distanceKm, durationSec)) {
    return { problem: 'This track is too long or too fast to be a run.' };
  }

  const notes = fit(track.description, MAX_NOTES);
  return {
    type: 'run',
    state: 'finished',
    title: fit(track.name, MAX_NAME) || 'Run',
    day,
    startedAt,
    endedAt,
    durationSec,
    run: { mode: 'outdoor', kind: 'easy', distanceKm, hasRoute: true, measured },
    stretches,
    ...(notes && { notes }),
  };
}
