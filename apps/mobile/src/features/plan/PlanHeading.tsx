import { formatDay, type CalendarEntry } from '@plimsoll/training';

import { SectionHeader } from '../../ui';

/** A session's place in the program, and what has become of its day. */
export function PlanHeading({ entry }: { entry: CalendarEntry }) {
  const { planned, day, plannedDay, status } = entry;
  const moved = day === plannedDay ? undefined : `Planned for ${formatDay(plannedDay, 'd MMM')}`;
  return (
    <SectionHeader
      title={`Week ${planned.week} · Day ${planned.dayIndex + 1}`}
      trailing={status === 'skipped' ? 'Skipped' : moved}
    />
  );
}
