import { formatDay, groupBy, type CalendarEntry, type Session } from '@plimsoll/training';

/** With more sessions a week, a cell has no room for a title, or for an icon beside its number. */
const MOST_WIDE_COLUMNS = 4;
const LONGEST_TITLE = 10;
const SHORT_TITLES = { strength: 'Lift', run: 'Run' };

interface GridColumn {
  type: Session['type'];
  title: string;
  weekday: string;
}

/** The program as it was laid out, a row a week, wherever its sessions have since moved. */
export function programGrid(calendar: readonly CalendarEntry[]) {
  const inOrder = [...calendar].sort(
    ({ planned: a }, { planned: b }) => a.week - b.week || a.dayIndex - b.dayIndex,
  );
  const weeks = [...groupBy(inOrder, ({ planned }) => planned.week)].map(([week, entries]) => ({
    week,
    entries,
  }));
  const firstWeek = weeks[0]?.entries ?? [];
  const narrow = firstWeek.length > MOST_WIDE_COLUMNS;

  const columns = firstWeek.map(({ planned: { type, title }, plannedDay }): GridColumn => {
    const brief = title.replace(/^(Upper|Lower) body/, '$1').replace(/ body (?=\w$)/, ' ');
    const fits = brief.length <= LONGEST_TITLE;
    return {
      type,
      title: fits ? brief : SHORT_TITLES[type],
      weekday: formatDay(plannedDay, 'EEE'),
    };
  });
  return { columns, weeks, narrow };
}
