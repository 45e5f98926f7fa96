import { storableText } from '@plimsoll/training';

import { quoted, type Problem } from '../problems';
import { oncePerText } from '../words';
import { readAmount, readSeconds } from './amounts';
import type { Mark } from './marks';
import { cell, type Row } from './rows';

/** The parts of a row that need no unit, and that tell a set from a run. */
export interface Effort {
  name: string;
  mark: Mark;
  reps: number;
  seconds: number;
  rpe?: number;
}

const tidyName = oncePerText((text) => storableText(text).replace(/\s+/g, ' ').trim());

export function exerciseNameIn(row: Row): string {
  return tidyName(cell(row, 'exercise'));
}

/** Strong writes 0 for "not rated", and a set is worth keeping without its RPE. */
function readRpe(text: string): number | undefined {
  const rpe = readAmount(text) ?? 0;
  return rpe >= 1 && rpe <= 10 ? Math.round(rpe * 2) / 2 : undefined;
}

export function readEffort(row: Row, mark: Mark): Effort | Problem {
  const name = exerciseNameIn(row);
  if (!name) return { problem: 'This row names no exercise.' };

  const reps = readAmount(cell(row, 'reps'));
  if (reps === null || !Number.isInteger(reps)) {
    return { problem: `${quoted(cell(row, 'reps'))} is not a whole number of reps.` };
  }
  const seconds = readSeconds(cell(row, 'seconds'));
  if (seconds === null) return { problem: `${quoted(cell(row, 'seconds'))} is not a time.` };

  return { name, mark, reps, seconds, rpe: readRpe(cell(row, 'rpe')) };
}
