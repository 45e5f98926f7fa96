import type { SetLog, Units } from '@plimsoll/training';

import { traitsOf } from '../names/traits';
import { quoted, type Problem } from '../problems';
import { readAmount } from './amounts';
import { readEffort, type Effort } from './effort';
import { readMark } from './marks';
import { readRun, type RunRow } from './readRun';
import { readSet } from './readSet';
import { cell, damageTo, type Row } from './rows';

/** A rest-timer or note row is no training, but its notes count. */
export type RowContent = { set: SetLog } | RunRow | { notesOnly: true };

export function readRow(row: Row, answer?: Units): RowContent | Problem {
  const damage = damageTo(row);
  if (damage) return { problem: damage };

  const mark = readMark(cell(row, 'mark'));
  if (mark === 'rest' || mark === 'note') return { notesOnly: true };

  const effort = readEffort(row, mark);
  if ('problem' in effort) return effort;
  return effort.reps > 0 ? readSet(row, effort, answer) : readWithoutReps(row, effort, answer);
}

function readWithoutReps(row: Row, effort: Effort, answer?: Units): RowContent | Problem {
  const { name, mark, seconds } = effort;
  const { activity, pattern } = traitsOf(name);
  if (activity === 'other') return { problem: `${quoted(name)} is neither lifting nor running.` };
  if (activity !== 'lift') return readRun(row, effort, answer);

  const timedCarry = pattern === 'carry' && seconds > 0;
  if (readAmount(cell(row, 'distance')) !== 0 && !timedCarry) {
    return { problem: `${quoted(name)} is logged by distance, and is not a run.` };
  }
  if (seconds === 0 && mark !== 'failure') {
    return { problem: `${quoted(name)} has no reps and no time.` };
  }
  // A rest timer in a language that we lack must not become a timed set.
  if (mark === 'unknown') return { problem: `${quoted(cell(row, 'mark'))} is not a kind of set.` };
  return readSet(row, effort, answer);
}
