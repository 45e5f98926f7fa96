import { formatDay, type CalendarEntry } from '@plimsoll/training';

import { dayName } from '../plan/planWords';
import type { Plan } from '../plan/usePlan';

/** On a day with no session, when the next one is. */
export function whenNext({ today }: Plan, next: CalendarEntry, which: 'first' | 'next'): string {
  const due = dayName(next.day, today);
  return next.plannedDay < today
    ? `Your session from ${formatDay(next.plannedDay)} has moved to ${due}. You can do it today instead.`
    : `Your ${which} session is due ${due}. You can start it early.`;
}

/** Where the session that was planned for today has gone, if an older one has taken its day. */
export function whatWasPutBack({ calendar, today }: Plan, next: CalendarEntry): string | undefined {
  if (next.day !== today || next.plannedDay >= today) return undefined;
  const putBack = calendar.find(
    ({ plannedDay, status }) => plannedDay === today && status === 'upcoming',
  );
  return (
    putBack &&
    `Sessions keep their order, so ${putBack.planned.title} has moved to ${dayName(putBack.day, today)}.`
  );
}
