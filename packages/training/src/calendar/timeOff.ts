import type { Day } from '../model/fields';
import type { ProgramPause } from '../model/schedule';
import type { Session } from '../model/session';
import type { Trainee } from '../model/trainee';
import { daysBetween } from '../units/days';

const DAYS_OFF_TO_HOLD = 7;
const DAYS_OFF_TO_EASE = 14;
export const DAYS_OFF_TO_RESTART = 28;
/** After twelve weeks away from a lift or from running, the old numbers are no longer safe. */
export const DAYS_OFF_TO_LOSE_FORM = 84;
const DAYS_TO_SETTLE_BACK = 7;

export interface TimeOff {
  days: number;
  /** What the first week back is held to. */
  effect: 'hold' | 'conservative';
}

/** The longest break that the trainee is in, or has been back from for less than a week. */
export function timeOffBefore(sessions: readonly Session[], day: Day): TimeOff | null {
  const trained = sessions.filter((session) => session.state === 'finished' && session.day < day);
  let days = 0;
  let dayBack = day;
  for (const session of trained.reverse()) {
    if (daysBetween(dayBack, day) >= DAYS_TO_SETTLE_BACK) break;
    days = Math.max(days, daysBetween(session.day, dayBack) - 1);
    dayBack = session.day;
  }

  if (days < DAYS_OFF_TO_HOLD) return null;
  return { days, effect: days < DAYS_OFF_TO_EASE ? 'hold' : 'conservative' };
}

/** The most days from one run to the next, between a run on `from` and the day `to`. */
export function longestRunGap(sessions: readonly Session[], from: Day, to: Day): number {
  const runDays = sessions
    .filter(({ type, state, day }) => type === 'run' && state === 'finished' && day > from)
    .map(({ day }) => day);
  return Math.max(...[...runDays, to].map((day, i) => daysBetween(runDays[i - 1] ?? from, day)));
}

/** The program has lain untouched for so long that a new one would serve better. */
export function isProgramStale({ sessions, program }: Trainee, today: Day): boolean {
  const lastTrained = sessions.findLast(({ state }) => state === 'finished')?.day;
  const lastUsed = lastTrained && lastTrained > program.startDate ? lastTrained : program.startDate;
  return daysBetween(lastUsed, today) > DAYS_OFF_TO_RESTART;
}

/** The latest pause, until a session has been finished after it. */
export function pauseToComeBackFrom(
  { schedule, sessions }: Trainee,
  day: Day,
): ProgramPause | undefined {
  const pause = schedule.pauses.findLast(({ from }) => from <= day);
  const until = pause?.until;
  const isBack =
    until !== undefined &&
    sessions.some((session) => session.state === 'finished' && session.day >= until);
  return isBack ? undefined : pause;
}
