import {
  canMoveTo,
  isWaiting,
  moveWarning,
  shiftDay,
  type CalendarEntry,
  type Day,
  type PlannedSession,
} from '@plimsoll/training';

import type { Plan } from './usePlan';

const DAYS_OFFERED = 7;
const MOST_DAYS_EARLIER = 3;

export interface MoveOption {
  day: Day;
  /** The session that is due that day, and would take the moved one's place. */
  displaced?: PlannedSession;
  warning?: string;
}

/** The days around a session that it can move to. */
export function moveOptions(
  { trainee, today, calendar }: Plan,
  entry: CalendarEntry,
): MoveOption[] {
  const earliest = shiftDay(entry.day, -MOST_DAYS_EARLIER);
  const first = earliest > today ? earliest : today;
  return Array.from({ length: DAYS_OFFERED }, (_, offset) => shiftDay(first, offset))
    .filter((day) => day !== entry.day && canMoveTo(calendar, day, today))
    .map((day) => ({
      day,
      displaced: calendar.find((other) => other.day === day && isWaiting(other))?.planned,
      warning: moveWarning(trainee, entry.planned.id, day, today),
    }));
}
