import { daysBetween, formatDay, mondayOf, monthOf, type Day } from '@plimsoll/training';

import { yearOf } from '../dayWords';

/** What one bar or point of a chart stands for. */
interface Period {
  unit: 'week' | 'month' | 'quarter' | 'year';
  /** The same for every day of one period. */
  keyOf(day: Day): string;
  nameOf(day: Day): string;
}

const QUARTERS = ['Jan–Mar', 'Apr–Jun', 'Jul–Sep', 'Oct–Dec'];

function quarterOf(day: Day): string {
  const month = Number(day.slice(5, 7));
  return `${QUARTERS[Math.floor((month - 1) / 3)]} ${yearOf(day)}`;
}

const WEEK: Period = {
  unit: 'week',
  keyOf: mondayOf,
  nameOf: (day) => formatDay(mondayOf(day)),
};
const MONTH: Period = {
  unit: 'month',
  keyOf: monthOf,
  nameOf: (day) => formatDay(day, 'MMMM yyyy'),
};
const QUARTER: Period = { unit: 'quarter', keyOf: quarterOf, nameOf: quarterOf };
const YEAR: Period = { unit: 'year', keyOf: yearOf, nameOf: yearOf };

/** More than these cannot be told apart on a phone. */
export const MOST_MARKS = 53;

/** The shortest period that keeps a span of days readable. */
export function periodFor(from: Day, to: Day): Period {
  const daysAMark = daysBetween(from, to) / MOST_MARKS;
  if (daysAMark <= 7) return WEEK;
  if (daysAMark <= 30) return MONTH;
  return daysAMark <= 91 ? QUARTER : YEAR;
}
