import {
  daysBetween,
  firstDayOf,
  formatNumber,
  fromKg,
  fromKm,
  groupBy,
  mondayOf,
  shiftDay,
  sum,
  weeklyTotals,
  type Day,
  type History,
  type Session,
  type Units,
  type WeekTotals,
} from '@plimsoll/training';

import { periodFor } from '../charts/periods';
import { weekName } from '../dayWords';

const FEWEST_WEEKS = 4;

export interface VolumeRange {
  /** Oldest first. The last is the week under way. */
  weeks: WeekTotals[];
  /** The weeks of the trainee's first workout and first run. */
  firstMondays: Record<Session['type'], Day>;
  today: Day;
}

/** So many weeks up to this one. `Infinity` goes back to the first session. */
export function volumeRange(history: History, weekCount: number, today: Day): VolumeRange {
  const thisMonday = mondayOf(today);
  const firstMonday = mondayOf(history[0]?.[0]?.day ?? today);
  const weeksOnRecord = daysBetween(firstMonday, thisMonday) / 7 + 1;
  const count = Number.isFinite(weekCount) ? weekCount : Math.max(weeksOnRecord, FEWEST_WEEKS);
  const from = shiftDay(thisMonday, -7 * (count - 1));
  const firstMondays = {
    strength: mondayOf(firstDayOf(history, 'strength') ?? today),
    run: mondayOf(firstDayOf(history, 'run') ?? today),
  };
  return { weeks: weeklyTotals(history, from, thisMonday), firstMondays, today };
}

function measureOf(type: Session['type'], { weightUnit, distanceUnit }: Units) {
  const lifted = (week: WeekTotals) => fromKg(week.volumeKg, weightUnit);
  const run = (week: WeekTotals) => fromKm(week.distanceKm, distanceUnit);
  return type === 'strength'
    ? { unit: weightUnit, decimals: 0, amountIn: lifted, title: 'Weekly lifting volume' }
    : { unit: distanceUnit, decimals: 1, amountIn: run, title: 'Weekly running distance' };
}

/** A bar a week. Over a long range, a bar is the average week of a month, quarter or year. */
export function volumeChart(range: VolumeRange, type: Session['type'], units: Units) {
  const { weeks, firstMondays, today } = range;
  const { unit, decimals, amountIn, title } = measureOf(type, units);
  const format = (amount: number) => formatNumber(amount, decimals);
  const thisMonday = mondayOf(today);

  // The week under way, and those before the trainee began, would drag an average down.
  function averageOf(some: WeekTotals[]): number {
    const begun = some.filter(({ monday }) => monday >= firstMondays[type]);
    const whole = begun.filter(({ monday }) => monday < thisMonday);
    const counted = whole.length > 0 ? whole : begun;
    return sum(counted.map(amountIn)) / Math.max(counted.length, 1);
  }

  const period = periodFor(weeks[0]?.monday ?? today, today);
  const marks = [...groupBy(weeks, ({ monday }) => period.keyOf(monday)).values()].map((some) => {
    const day = some[0]?.monday ?? today;
    const value = averageOf(some);
    const name = some.length === 1 ? weekName(day, today) : `Average week, ${period.nameOf(day)}`;
    return { day, value, name, figure: format(value), spoken: `${name}: ${format(value)} ${unit}` };
  });

  const bestWeek = weeks.reduce((best, week) => (amountIn(week) >= amountIn(best) ? week : best));
  const total = format(sum(weeks.map(amountIn)));
  const average = format(averageOf(weeks));
  const best = format(amountIn(bestWeek));
  const summary =
    `${title} over ${weeks.length} weeks: ${total} ${unit} in all, ${average} ${unit} in an average week. ` +
    `Most: ${best} ${unit}, ${weekName(bestWeek.monday, today)}.`;
  return { marks, unit, total, average, best, summary };
}
