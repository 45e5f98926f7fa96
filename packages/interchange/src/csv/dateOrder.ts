import { formatDay } from '@plimsoll/training';

import { quoted, Refusal } from '../problems';
import { readMoment, type DateOrder } from './moments';

const YEAR_LAST = /(^|[^\d:])\d{1,2}[/ -]+\d{1,2}[/ -]+\d\d(\d\d)?([^\d:]|$)/;

/** Settles what `03/04/2024` means from a date in the same file that reads only one way. */
export function dateOrderOf(dates: readonly { text: string; line: number }[]): DateOrder {
  const readings = dates
    .filter(({ text }) => YEAR_LAST.test(text))
    .map(({ text, line }) => ({
      where: `${quoted(text)} on line ${line}`,
      dayFirst: readMoment(text, 'dayFirst')?.day,
      monthFirst: readMoment(text, 'monthFirst')?.day,
    }));
  const onlyDayFirst = readings.find(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const onlyMonthFirst = readings.find(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);

  if (onlyDayFirst && onlyMonthFirst) {
    throw ambiguous(
      `${onlyDayFirst.where} has the day first, but ${onlyMonthFirst.where} has the month first`,
    );
  }
  if (onlyMonthFirst) return 'monthFirst';
  if (onlyDayFirst) return 'dayFirst';

  for (const { where, dayFirst, monthFirst } of readings) {
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      const days = [dayFirst, monthFirst].map((day) => formatDay(day, 'd MMMM'));
      throw ambiguous(`${where} could be ${days.join(' or ')}`);
    }
  }
  return 'dayFirst';
}

function ambiguous(cause: string): Refusal {
  return new Refusal(
    `The dates are ambiguous: ${cause}. Pick the file as the app exported it, or save its dates as year-month-day.`,
  );
}
