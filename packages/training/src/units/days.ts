import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '../model/fields';

/** The day that an instant falls on, in this device's time zone. */
export function dayOf(instant: number | Date): Day {
  return formatISO(instant, { representation: 'date' });
}

/** The instant of a local clock time, `07:30`, on a day. */
export function instantOn(day: Day, time: string): number {
  return parseISO(`${day}T${time}`).getTime();
}

/** `2027-01` */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

/** Negative when `to` is the earlier. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(parseISO(day));
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

/** `Thu 7 Jan`, unless given another date-fns pattern. */
export function formatDay(day: Day, pattern = 'EEE d MMM'): string {
  return format(parseISO(day), pattern);
}
