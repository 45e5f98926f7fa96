import type { CalendarEntry } from '@plimsoll/training';

import { dayName } from '../plan/planWords';
import type { Plan } from '../plan/usePlan';
import { isWaiting } from '../plan/week';
import { StatusCard } from './StatusCard';

/** Someone whose program has not begun has nothing to rest from. */
export function RestDayCard({ plan, next }: { plan: Plan; next: CalendarEntry }) {
  const due = `is due ${dayName(next.day, plan.today)}. You can start it early.`;
  return plan.calendar.every(isWaiting) ? (
    <StatusCard icon="flag" title="Ready when you are" message={`Your first session ${due}`} />
  ) : (
    <StatusCard icon="moon" title="Rest day" message={`Your next session ${due}`} />
  );
}
