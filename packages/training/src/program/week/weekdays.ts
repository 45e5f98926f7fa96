const DAYS_IN_WEEK = 7;

/** Weeks repeat, so Monday is one day after Sunday, and a weekday is seven days after itself. */
function daysUntil(from: number, to: number): number {
  return to > from ? to - from : to - from + DAYS_IN_WEEK;
}

export function dayAfter(weekday: number): number {
  return (weekday % DAYS_IN_WEEK) + 1;
}

export function backToBackPairs(weekdays: readonly number[]): number {
  return weekdays.filter((weekday) => weekdays.includes(dayAfter(weekday))).length;
}

/** The most days from one of these weekdays to the next. */
export function longestGap(weekdays: readonly number[]): number {
  const gaps = weekdays.map((from) => Math.min(...weekdays.map((to) => daysUntil(from, to))));
  return Math.max(0, ...gaps);
}

/** Every way to pick so many of these weekdays. */
export function picksOf(weekdays: readonly number[], count: number): number[][] {
  if (count === 0) return [[]];
  return weekdays.flatMap((weekday, index) =>
    picksOf(weekdays.slice(index + 1), count - 1).map((rest) => [weekday, ...rest]),
  );
}

/** From 0 for the weekday that a week starts on, to 6. */
export function daysIntoWeek(weekday: number, firstWeekday: number): number {
  return daysUntil(firstWeekday, weekday) % DAYS_IN_WEEK;
}
