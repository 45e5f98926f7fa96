import {
  formatDay,
  groupBy,
  RUN_KIND_LABELS,
  type CalendarEntry,
  type PlannedSession,
} from '@plimsoll/training';

/** With more sessions a week, a cell has no room for a title, or for an icon beside its number. */
const MOST_WIDE_COLUMNS = 4;

/** `Upper`, `Full A` or `Long run` */
function briefTitle(planned: PlannedSession): string {
  if (planned.type === 'run') return RUN_KIND_LABELS[planned.runTarget.kind];
  return planned.title === 'Full body' ? planned.title : planned.title.replace(' body', '');
}

/** The program as it was laid out, a row a week, wherever its sessions have since moved. */
export function gridLayout(calendar: readonly CalendarEntry[]) {
  const inOrder = [...calendar].sort(
    ({ planned: a }, { planned: b }) => a.week - b.week || a.dayIndex - b.dayIndex,
  );
  const weeks = [...groupBy(inOrder, ({ planned }) => planned.week)].map(([week, entries]) => ({
    week,
    entries,
  }));
  const columns = (weeks[0]?.entries ?? []).map(({ planned, plannedDay }) => ({
    type: planned.type,
    title: briefTitle(planned),
    weekday: formatDay(plannedDay, 'EEE'),
  }));
  return { columns, weeks, narrow: columns.length > MOST_WIDE_COLUMNS };
}
