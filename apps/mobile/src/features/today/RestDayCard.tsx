import { isWaiting, type CalendarEntry } from '@plimsoll/training';

import type { Plan } from '../plan/usePlan';
import { StatusCard } from './StatusCard';
import { whenNext } from './waitingWords';

/** Someone whose program has not begun has nothing to rest from. */
export function RestDayCard({ plan, next }: { plan: Plan; next: CalendarEntry }) {
  return plan.calendar.every(isWaiting) ? (
    <StatusCard icon="flag" title="Ready when you are" message={whenNext(plan, next, 'first')} />
  ) : (
    <StatusCard icon="moon" title="Rest day" message={whenNext(plan, next, 'next')} />
  );
}
