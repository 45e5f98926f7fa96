import {
  formatLoad,
  formatMinutes,
  formatNumber,
  MAX_REPS,
  MAX_SET_SECONDS,
  type SetLog,
  type Units,
} from '@plimsoll/training';

import { traitsOf } from '../names/traits';
import { isPlausibleEffort, isPlausibleLoad } from '../plausible';
import { quoted, type Problem } from '../problems';
import type { Effort } from './effort';
import { readLoad } from './measures';
import type { Row } from './rows';

export function readSet(row: Row, effort: Effort, answer?: Units): { set: SetLog } | Problem {
  const { name, mark, reps, seconds, rpe } = effort;
  const load = readLoad(row, answer);
  if ('problem' in load) return load;
  const { loadKg, unit, negative } = load;
  const { assisted, resistance } = traitsOf(name);

  // On an assisted lift the weight is the assistance, with or without a minus.
  if (negative && !assisted) return { problem: `${quoted(name)} has a weight below zero.` };
  if (!isPlausibleLoad(loadKg, resistance)) {
    return { problem: `${formatLoad(loadKg, unit)} is too heavy to be true for ${quoted(name)}.` };
  }
  if (reps > MAX_REPS || !isPlausibleEffort(loadKg, reps)) {
    return { problem: `${formatNumber(reps)} reps are too many to be true for ${quoted(name)}.` };
  }
  if (reps === 0 && seconds > MAX_SET_SECONDS) {
    return { problem: `${formatMinutes(seconds)} is too long for one set of ${quoted(name)}.` };
  }

  const set: SetLog = { reps, loadKg };
  if (reps === 0 && seconds > 0) set.seconds = seconds;
  if (rpe) set.rpe = rpe;
  if (mark === 'warmup') set.warmup = true;
  return { set };
}
