import {
  daysBetween,
  formatClock,
  formatDay,
  formatNumber,
  shiftDay,
  type Day,
} from '@plimsoll/training';
import { scaleLinear, scaleUtc } from 'd3-scale';

export const PLOT_HEIGHT = 124;
const VALUE_TICKS = 3;
const HEADROOM = 2;
const MOST_DATE_TICKS = 5;
/** A shorter span is marked in days, and a longer one in months and years. */
const DAYS_MARKED_SINGLY = 100;

export interface Tick {
  /** In points, from the plot's left or top. */
  at: number;
  label: string;
}

/** `12k`, `1.5k` or `82.5` */
function compact(value: number): string {
  return value >= 1000 ? `${formatNumber(value / 1000, 2)}k` : formatNumber(value, 2);
}

export function valueAxis(low: number, high: number) {
  const y = scaleLinear([low, high], [PLOT_HEIGHT, 0]).nice(VALUE_TICKS);
  const ticks = y.ticks(VALUE_TICKS).map((value) => ({ at: y(value), label: compact(value) }));
  return { y, ticks };
}

/** For a line of loads or reps. The headroom keeps a level line off the edges, in whole reps. */
export function amountAxis(low: number, high: number) {
  return valueAxis(Math.max(0, low - HEADROOM), high + HEADROOM);
}

/** For a line of seconds, marked in round times. Faster is higher, so that progress climbs. */
export function timeAxis(fastest: number, slowest: number) {
  const edges = [fastest - HEADROOM, slowest + HEADROOM].map((seconds) => seconds * 1000);
  const scale = scaleUtc(edges, [0, PLOT_HEIGHT]).nice(VALUE_TICKS);
  const ticks = scale
    .ticks(VALUE_TICKS)
    .map((time) => ({ at: scale(time), label: formatClock(time.getTime() / 1000) }));
  return { y: (seconds: number) => scale(seconds * 1000), ticks };
}

/** Evenly spaced, and always with the last. */
function thinned<T>(items: readonly T[]): T[] {
  const step = Math.ceil(items.length / MOST_DATE_TICKS);
  return items.filter((_, index) => (items.length - 1 - index) % step === 0);
}

/** Places days between two edges. A bare day is read as UTC, so no time zone can move it. */
export function dateAxis(from: Day, to: Day, edges: readonly [number, number]) {
  const scale = scaleUtc([new Date(from), new Date(to)], edges);
  const x = (day: Day) => scale(new Date(day));
  const tick = (day: Day, pattern: string): Tick => ({
    at: x(day),
    label: formatDay(day, pattern),
  });
  const span = daysBetween(from, to);

  if (span <= DAYS_MARKED_SINGLY) {
    const step = span < 7 ? 1 : 7;
    const count = Math.floor(span / step) + 1;
    const days = Array.from({ length: count }, (_, back) => shiftDay(to, -back * step)).reverse();
    return { x, ticks: thinned(days).map((day) => tick(day, 'd MMM')) };
  }
  const firsts = scale.ticks(MOST_DATE_TICKS).map((date) => date.toISOString().slice(0, 10));
  const ticks = thinned(firsts).map((day) => tick(day, day.endsWith('-01-01') ? 'yyyy' : 'MMM'));
  return { x, ticks };
}
