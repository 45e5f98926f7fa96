import { formatDay, type CalendarEntry } from '@plimsoll/training';

import { SectionHeader } from '../../ui';
import { planPlace } from '../history/sessionWords';

/** A session's place in the program, and what has become of its day. */
export function PlanHeading({ entry }: { entry: CalendarEntry }) {
  const { planned, day, plannedDay, status } = entry;
  const moved = day === plannedDay ? undefined : `Planned for ${formatDay(plannedDay, 'd MMM')}`;
  return (
    <SectionHeader title={planPlace(planned)} trailing={status === 'skipped' ? 'Skipped' : moved} />
  );
}
