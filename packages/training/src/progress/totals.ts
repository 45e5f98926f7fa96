import { workingSets, type Day, type History, type Session } from '../model';
import { groupBy, mondayOf, remembered, shiftDay, sum } from '../units';
import { monthsBetween } from './history';
import { sessionVolumeKg } from './volume';

export interface Totals {
  /** Finished sessions only. The work of an abandoned one counts in every other total. */
  sessions: number;
  sets: number;
  volumeKg: number;
  distanceKm: number;
  durationSec: number;
}

export interface WeekTotals extends Totals {
  monday: Day;
}

const totalsOfSession = remembered((session: Session): Totals => ({
  sessions: session.state === 'finished' ? 1 : 0,
  sets: session.type === 'strength' ? session.lifts.flatMap(workingSets).length : 0,
  volumeKg: sessionVolumeKg(session),
  distanceKm: session.type === 'run' ? session.run.distanceKm : 0,
  durationSec: session.durationSec,
}));

function addUp(parts: readonly Totals[]): Totals {
  const total = (name: keyof Totals) => sum(parts.map((part) => part[name]));
  return {
    sessions: total('sessions'),
    sets: total('sets'),
    volumeKg: total('volumeKg'),
    distanceKm: total('distanceKm'),
    durationSec: total('durationSec'),
  };
}

export function totalsOf(sessions: readonly Session[]): Totals {
  return addUp(sessions.map(totalsOfSession));
}

/** A week that spans two months has a part in each. */
const weekPartsOfMonth = remembered((month: readonly Session[]): WeekTotals[] =>
  [...groupBy(month, ({ day }) => mondayOf(day))].map(([monday, sessions]) => ({
    monday,
    ...totalsOf(sessions),
  })),
);

/** Every week from one Monday to another, oldest first, with zeros for a week off. */
export function weeklyTotals(history: History, fromMonday: Day, toMonday: Day): WeekTotals[] {
  const months = monthsBetween(history, fromMonday, shiftDay(toMonday, 6));
  const parts = groupBy(months.flatMap(weekPartsOfMonth), ({ monday }) => monday);
  const weeks: WeekTotals[] = [];
  for (let monday = fromMonday; monday <= toMonday; monday = shiftDay(monday, 7)) {
    weeks.push({ monday, ...addUp(parts.get(monday) ?? []) });
  }
  return weeks;
}
