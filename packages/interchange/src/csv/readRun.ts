import {
  formatClock,
  formatDistance,
  RUN_KINDS,
  type RunLog,
  type Units,
} from '@plimsoll/training';

import { traitsOf } from '../names/traits';
import { isPlausibleRun } from '../plausible';
import { quoted, type Problem } from '../problems';
import type { Effort } from './effort';
import { readDistance } from './measures';
import { cell, type Row } from './rows';

/** About where people break from a walk into a jog. */
const SLOWEST_JOG_SEC_PER_KM = 9 * 60;

export interface RunRow {
  name: string;
  seconds: number;
  run: RunLog;
}

export function readRun(
  row: Row,
  { name, seconds, rpe }: Effort,
  answer?: Units,
): RunRow | Problem {
  if (seconds === 0) return { problem: `${quoted(name)} has no time.` };
  const distance = readDistance(row, answer);
  if ('problem' in distance) return distance;
  const { distanceKm } = distance;
  const { activity } = traitsOf(name);

  if (activity === 'treadmill' && seconds > distanceKm * SLOWEST_JOG_SEC_PER_KM) {
    const why = distanceKm === 0 ? 'has no distance, so it may be a walk' : 'is at a walking pace';
    return { problem: `${quoted(name)} ${why}.` };
  }
  if (!isPlausibleRun(distanceKm, seconds)) {
    const covered = formatDistance(distanceKm, answer?.distanceUnit ?? 'km');
    return { problem: `${covered} in ${formatClock(seconds)} cannot be a run.` };
  }

  const mode = activity === 'run' ? 'outdoor' : 'treadmill';
  const kind = RUN_KINDS.find((known) => known === cell(row, 'runKind').toLowerCase()) ?? 'easy';
  return { name, seconds, run: { mode, kind, distanceKm, hasRoute: false, ...(rpe && { rpe }) } };
}
