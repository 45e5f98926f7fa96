import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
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

// `Date` reads a bare day as midnight in UTC, where every day is as long as the next.
export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `to` is the earlier. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

/** `Thu 7 Jan`, unless given another date-fns pattern. */
export function formatDay(day: Day, pattern = 'EEE d MMM'): string {
  return format(parseISO(day), pattern);
}
