import type { RunKind } from '../../model/vocabulary';
import { dayAfter } from './weekdays';

export type Focus = 'full' | 'lower' | 'upper';

export interface RunDay {
  weekday: number;
  kind: RunKind;
  strides?: boolean;
}

export interface LiftDay {
  weekday: number;
  focus: Focus;
  /** Legs are trained the day before a key run, so they get little work. */
  lightLegs: boolean;
}

/** What each training day is for. It is the same in every week. */
export interface Layout {
  runs: RunDay[];
  lifts: LiftDay[];
}

export function weekdaysOf(days: readonly (RunDay | LiftDay)[]): number[] {
  return days.map(({ weekday }) => weekday);
}

export function keyRunWeekdays(runs: readonly RunDay[]): number[] {
  return weekdaysOf(runs.filter(({ kind }) => kind !== 'easy'));
}

/**
 * A lifting day on its own trains the full body. Lifting days in a row take turns, and end on the
 * upper body, so that the legs are fresh for a run that follows.
 */
function focusOn(weekday: number, liftWeekdays: readonly number[]): Focus {
  if (liftWeekdays.includes(dayAfter(weekday))) {
    return focusOn(dayAfter(weekday), liftWeekdays) === 'upper' ? 'lower' : 'upper';
  }
  return liftWeekdays.some((other) => dayAfter(other) === weekday) ? 'upper' : 'full';
}

/** Gives every training day without a run to lifting. */
export function layoutAround(runs: RunDay[], weekdays: readonly number[]): Layout {
  const liftWeekdays = weekdays.filter((weekday) => !runs.some((run) => run.weekday === weekday));
  const lifts = liftWeekdays.map((weekday) => {
    const focus = focusOn(weekday, liftWeekdays);
    const lightLegs = focus === 'full' && keyRunWeekdays(runs).includes(dayAfter(weekday));
    return { weekday, focus, lightLegs };
  });
  return { runs, lifts };
}
