import {
  daysBetween,
  formatCount,
  formatRecord,
  groupBy,
  recordSteps,
  type Day,
  type PersonalRecord,
  type WeightUnit,
} from '@plimsoll/training';

import { MOST_MARKS, periodFor } from '../charts/periods';
import { shortDate } from '../dayWords';
import { axisUnit, axisValue, RECORD_MEASURES } from './recordWords';

/**
 * A point for each of the outings in the last so many weeks, or null where there is none. Where
 * they are too many to tell apart, the best of each period stands for it.
 */
export function recordChart(
  all: readonly PersonalRecord[],
  weeks: number,
  today: Day,
  unit: WeightUnit,
) {
  const outings = all.filter(({ day }) => daysBetween(day, today) < weeks * 7);
  const [first, last, best] = [outings[0], outings.at(-1), recordSteps(outings).at(-1)];
  if (!first || !last || !best) return null;

  const period = outings.length > MOST_MARKS ? periodFor(first.day, last.day) : null;
  const shown = period
    ? [...groupBy(outings, ({ day }) => period.keyOf(day)).values()].flatMap((within) =>
        recordSteps(within).slice(-1),
      )
    : outings;
  const say = (outing: PersonalRecord) =>
    `${formatRecord(outing, unit)} on ${shortDate(outing.day, today)}`;
  const noun = first.kind === 'run' ? 'run' : 'workout';
  const title = RECORD_MEASURES[first.kind];

  return {
    title,
    measure: `${axisUnit(first.kind, unit)}, best of each ${period?.unit ?? noun}`,
    marks: shown.map((outing) => ({
      outing,
      day: outing.day,
      value: axisValue(outing, unit),
      spoken: say(outing),
    })),
    summary:
      `${title} over ${formatCount(outings.length, noun)}. ` +
      `First: ${say(first)}. Latest: ${say(last)}. Best: ${say(best)}.`,
  };
}
