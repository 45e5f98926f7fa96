import type { Session } from '@plimsoll/training';

import { isPlausibleDuration, isPlausibleStart } from '../plausible';
import { quoted, type Problem } from '../problems';
import { readSeconds } from './amounts';
import { readMoment, type DateOrder } from './moments';
import { cell, type Row } from './rows';

/** When a session ran, and how it ended. */
export type Timing = Pick<Session, 'day' | 'startedAt' | 'endedAt' | 'durationSec' | 'state'>;

/** A length that is absent or cannot be true is 0: the sets are still worth having. */
function lengthOrZero(seconds: number | null): number {
  return seconds !== null && isPlausibleDuration(seconds) ? Math.round(seconds) : 0;
}

export function readTiming(row: Row, order: DateOrder, now: number): Timing | Problem {
  const written = cell(row, 'start');
  const start = readMoment(written, order);
  if (!start)
    return { problem: written ? `${quoted(written)} is not a date.` : 'This row has no date.' };
  if (!isPlausibleStart(start.instant, now)) {
    const why = start.instant > now ? 'in the future' : 'too long ago to be true';
    return { problem: `${quoted(written)} is ${why}.` };
  }

  const end = cell(row, 'end') ? readMoment(cell(row, 'end'), order) : null;
  const elapsedSec = lengthOrZero(end && (end.instant - start.instant) / 1000);
  const statedSec = lengthOrZero(readSeconds(cell(row, 'duration')));
  return {
    day: start.day,
    startedAt: start.instant,
    endedAt: start.instant + Math.max(elapsedSec, statedSec) * 1000,
    durationSec: statedSec || elapsedSec,
    state: cell(row, 'state').toLowerCase() === 'abandoned' ? 'abandoned' : 'finished',
  };
}
