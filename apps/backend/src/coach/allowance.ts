import { COACH_MESSAGES_A_DAY, type CoachAllowance } from '@plimsoll/training';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** The day that the clocks go forward. */
const SHORTEST_DAY_MS = 23 * millisecondsInHour;

/** Where a message stands in the daily limit. */
export interface Count {
  numberInDay: number;
  resetsAt: Date;
}

export function allowanceAfter(last: Count | undefined, now: Date): CoachAllowance {
  return last && now < last.resetsAt
    ? { left: COACH_MESSAGES_A_DAY - last.numberInDay, resetsAt: last.resetsAt.toISOString() }
    : { left: COACH_MESSAGES_A_DAY, resetsAt: null };
}

/**
 * A day's first message fixes when that day ends: at the trainee's midnight, but never sooner than
 * a day after the last reset. So claiming another time zone gains no messages.
 */
export function nextCount(last: Count | undefined, now: Date, utcOffsetMinutes: number): Count {
  if (last && now < last.resetsAt)
    return { numberInDay: last.numberInDay + 1, resetsAt: last.resetsAt };

  const sinceMidnight =
    (now.getTime() + utcOffsetMinutes * millisecondsInMinute) % millisecondsInDay;
  const midnight = now.getTime() - sinceMidnight + millisecondsInDay;
  const earliest = last ? last.resetsAt.getTime() + SHORTEST_DAY_MS : midnight;
  return { numberInDay: 1, resetsAt: new Date(Math.max(midnight, earliest)) };
}
