import { formatCount, formatDay, formatDistance, type CalendarEntry } from '@plimsoll/training';
import { useState } from 'react';

import { Badge, Icon, ListGroup, ListRow } from '../../ui';
import { PlanRow } from './PlanRow';
import { runningKm } from './preview';
import type { Plan } from './usePlan';

interface PlanWeekProps {
  plan: Plan;
  week: number;
  /** The week's sessions, by day. */
  entries: readonly CalendarEntry[];
}

/** A week that opens to show its sessions. The week of the next session starts open. */
export function PlanWeek({ plan, week, entries }: PlanWeekProps) {
  const isCurrent = entries.some(({ status }) => status === 'next');
  const [open, setOpen] = useState(isCurrent);
  const done = entries.filter(({ status }) => status === 'done').length;
  const days = entries.map(({ day }) => formatDay(day, 'd MMM'));
  const dates = `${days[0]} – ${days.at(-1)}`;
  const km = runningKm(plan, entries);
  const distance = formatDistance(km, plan.trainee.settings.distanceUnit, 0);

  return (
    <ListGroup>
      <ListRow
        title={`Week ${week}`}
        subtitle={km > 0 ? `${dates} · ${distance}` : dates}
        tone={isCurrent ? 'accent' : undefined}
        badge={week === plan.trainee.program.lightWeek && <Badge small label="Light week" />}
        value={
          done > 0 ? `${done} of ${entries.length} done` : formatCount(entries.length, 'session')
        }
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && entries.map((entry) => <PlanRow key={entry.planned.id} plan={plan} entry={entry} />)}
    </ListGroup>
  );
}
