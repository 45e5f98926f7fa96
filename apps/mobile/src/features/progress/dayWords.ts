import { daysBetween, formatDay, mondayOf, monthOf, shiftDay, type Day } from '@plimsoll/training';
import { format } from 'date-fns/format';

export const yearOf = (day: Day): string => day.slice(0, 4);

/** `7 Jan`, with its year unless that is this one. */
export function shortDate(day: Day, today: Day): string {
  return formatDay(day, yearOf(day) === yearOf(today) ? 'd MMM' : 'd MMM yyyy');
}

/** `Today`, `Yesterday` or `Thu 7 Jan` */
export function pastDayName(day: Day, today: Day): string {
  return ['Today', 'Yesterday'][daysBetween(day, today)] ?? formatDay(day);
}

/** `This week`, `Last week`, `8–14 Mar` or `27 Feb – 5 Mar 2023` */
export function weekName(monday: Day, today: Day): string {
  const recent = ['This week', 'Last week'][daysBetween(monday, mondayOf(today)) / 7];
  if (recent) return recent;
  const sunday = shiftDay(monday, 6);
  const start = formatDay(monday, monthOf(monday) === monthOf(sunday) ? 'd–' : 'd MMM – ');
  return start + shortDate(sunday, today);
}

/** `07:30`, in this device's time zone. */
export const clockTime = (instant: number): string => format(instant, 'HH:mm');
