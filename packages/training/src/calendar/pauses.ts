import type { Day } from '../model/fields';
import { MAX_PAUSES, type ProgramPause, type Schedule } from '../model/schedule';
import { daysBetween } from '../units/days';
import { sum } from '../units/numbers';

/** The pause that a day falls in, if any. */
export function pauseOn({ pauses }: Schedule, day: Day): ProgramPause | undefined {
  return pauses.find(({ from, until }) => from <= day && (until === undefined || day < until));
}

export function pauseProgram(
  schedule: Schedule,
  cause: ProgramPause['cause'],
  today: Day,
): Schedule {
  const { pauses } = resumeProgram(schedule, today);
  return { ...schedule, pauses: [...pauses, { cause, from: today }].slice(-MAX_PAUSES) };
}

/** A pause that ends on the day it began was a slip of the thumb, and leaves no trace. */
export function resumeProgram(schedule: Schedule, today: Day): Schedule {
  const ended = schedule.pauses.map((pause) => ({ ...pause, until: pause.until ?? today }));
  return { ...schedule, pauses: ended.filter(({ from, until }) => from < until) };
}

export function daysPaused({ pauses }: Schedule, since: Day, today: Day): number {
  const span = daysBetween(since, today);
  return sum(
    pauses.map(({ from, until = today }) => {
      const start = Math.max(daysBetween(since, from), 0);
      const end = Math.min(daysBetween(since, until), span);
      return Math.max(end - start, 0);
    }),
  );
}
