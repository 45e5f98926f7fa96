import {
  daysBetween,
  formatCount,
  formatRecord,
  groupBy,
  type Day,
  type LiftRecord,
  type WeightUnit,
} from '@plimsoll/training';

import { MOST_MARKS, periodFor } from '../charts/periods';
import { shortDate } from '../dayWords';
import { axisUnit, axisValue, RECORD_MEASURES } from './recordWords';

const bestOf = (outings: readonly LiftRecord[]) =>
  outings.reduce((best, outing) => (outing.value > best.value ? outing : best));

/**
 * A point for each of the outings in the last so many weeks, or null where there is none. Where
 * they are too many to tell apart, the best of each period stands for it.
 */
export function liftChart(all: readonly LiftRecord[], weeks: number, today: Day, unit: WeightUnit) {
  const outings = all.filter(({ day }) => daysBetween(day, today) < weeks * 7);
  const [first, last] = [outings[0], outings.at(-1)];
  if (!first || !last) return null;

  const period = outings.length > MOST_MARKS ? periodFor(first.day, last.day) : null;
  const shown = period
    ? [...groupBy(outings, ({ day }) => period.keyOf(day)).values()].map(bestOf)
    : outings;
  const say = (outing: LiftRecord) =>
    `${formatRecord(outing, unit)} on ${shortDate(outing.day, today)}`;
  const title = RECORD_MEASURES[first.kind];

  return {
    title,
    measure: `${axisUnit(first.kind, unit)}, best of each ${period?.unit ?? 'workout'}`,
    marks: shown.map((outing) => ({
      outing,
      day: outing.day,
      value: axisValue(outing, unit),
      spoken: say(outing),
    })),
    summary:
      `${title} over ${formatCount(outings.length, 'workout')}. ` +
      `First: ${say(first)}. Latest: ${say(last)}. Best: ${say(bestOf(outings))}.`,
  };
}
