import {
  isWaiting,
  mondayOf,
  pauseOn,
  shiftDay,
  type CalendarEntry,
  type Day,
  type Session,
  type Trainee,
} from '@plimsoll/training';

import type { Plan } from './usePlan';

export interface WeekDay {
  day: Day;
  /** Whatever was finished that day, planned or not. */
  done: Session[];
  due?: CalendarEntry;
  skipped?: CalendarEntry;
  paused: boolean;
}

/** Monday to Sunday. Nothing is due while the plan is paused. */
export function thisWeek({ trainee, calendar, today }: Plan): WeekDay[] {
  return Array.from({ length: 7 }, (_, offset) => {
    const day = shiftDay(mondayOf(today), offset);
    const entries = calendar.filter((entry) => entry.day === day);
    const paused = pauseOn(trainee.schedule, day) !== undefined;
    return {
      day,
      done: finishedOn(trainee, day),
      due: paused ? undefined : entries.find(isWaiting),
      skipped: entries.find(({ status }) => status === 'skipped'),
      paused,
    };
  });
}

export function finishedOn({ sessions }: Trainee, day: Day): Session[] {
  return sessions.filter((session) => session.day === day && session.state === 'finished');
}
