import {
  mondayOf,
  pauseOn,
  shiftDay,
  type CalendarEntry,
  type Day,
  type Session,
  type Trainee,
} from '@plimsoll/training';

export interface WeekDay {
  day: Day;
  /** Whatever was finished that day, planned or not. */
  done: Session[];
  due?: CalendarEntry;
  skipped?: CalendarEntry;
  paused: boolean;
}

/** Monday to Sunday around `today`. Nothing is due while the plan is paused. */
export function weekOf(trainee: Trainee, calendar: readonly CalendarEntry[], today: Day) {
  return Array.from({ length: 7 }, (_, offset): WeekDay => {
    const day = shiftDay(mondayOf(today), offset);
    const entries = calendar.filter((entry) => entry.day === day);
    const paused = pauseOn(trainee.schedule, day) !== undefined;
    return {
      day,
      done: trainee.sessions.filter((each) => each.day === day && each.state === 'finished'),
      due: paused ? undefined : entries.find(isWaiting),
      skipped: entries.find(({ status }) => status === 'skipped'),
      paused,
    };
  });
}

export function isWaiting({ status }: CalendarEntry): boolean {
  return status === 'next' || status === 'upcoming';
}
