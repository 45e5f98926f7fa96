import {
  formatClock,
  formatDistance,
  formatMinutes,
  formatVolume,
  latestWeeks,
  totalsOf,
  type Day,
  type History,
  type HistoryFilter,
  type Session,
  type Units,
} from '@plimsoll/training';

import { pastDayName, weekName } from '../../progress/dayWords';
import { sessionFigure } from '../../progress/figures';

/** Enough sessions to fill a tall phone. */
export const SCREENFUL = 10;

interface PageOptions extends HistoryFilter {
  today: Day;
  units: Units;
  sessions?: number;
}

export type HistoryRow = ReturnType<typeof rowOf>;

function rowOf(session: Session, { today, units }: PageOptions) {
  const formatTime = session.type === 'run' ? formatClock : formatMinutes;
  return {
    session,
    when: pastDayName(session.day, today),
    figure: sessionFigure(session, units),
    // An imported session may have no time.
    time: session.durationSec > 0 ? formatTime(session.durationSec) : '',
  };
}

/** `10,220 kg · 11.5 km` */
function totalsText(sessions: readonly Session[], { weightUnit, distanceUnit }: Units): string {
  const { volumeKg, distanceKm } = totalsOf(sessions);
  const lifted = volumeKg > 0 && formatVolume(volumeKg, weightUnit);
  const run = distanceKm > 0 && formatDistance(distanceKm, distanceUnit);
  return [lifted, run].filter(Boolean).join(' · ');
}

/** The top of History, in words. It reads only the weeks that it shows. */
export function historyPage(history: History, options: PageOptions) {
  const { weeks, hasOlder } = latestWeeks(history, options.sessions ?? SCREENFUL, options);
  return {
    hasOlder,
    weeks: weeks.map(({ monday, sessions }) => ({
      monday,
      title: weekName(monday, options.today),
      totals: totalsText(sessions, options.units),
      rows: sessions.map((session) => rowOf(session, options)),
    })),
  };
}
