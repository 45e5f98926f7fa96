import type { FoundSession } from '@plimsoll/interchange';
import {
  formatClock,
  formatCount,
  formatDay,
  formatDistance,
  formatLoad,
  type Units,
} from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { ListRow } from '../../../ui';
import { SessionTile } from '../../plan/SessionTile';
import { ShortList } from '../ShortList';

/** The heaviest load is where a wrong unit shows at a glance. */
function sizeOf(session: FoundSession, { weightUnit, distanceUnit }: Units): string {
  if (session.type === 'run') {
    const distance = formatDistance(session.run.distanceKm, distanceUnit);
    return `${distance} in ${formatClock(session.durationSec)}`;
  }
  const loads = session.lifts.flatMap(({ sets }) => sets.map(({ loadKg }) => loadKg));
  const heaviest = Math.max(...loads);
  const sets = formatCount(loads.length, 'set');
  return heaviest > 0 ? `${sets}, up to ${formatLoad(heaviest, weightUnit)}` : sets;
}

export function FoundSessions({ sessions }: { sessions: readonly FoundSession[] }) {
  const units = useSettings();
  const rowFor = (session: FoundSession) => (
    <ListRow
      accessible
      leading={<SessionTile type={session.type} />}
      title={session.title}
      subtitle={`${formatDay(session.day, 'd MMM yyyy')} · ${sizeOf(session, units)}`}
    />
  );
  return <ShortList title="To be added" items={[...sessions].reverse()} rowFor={rowFor} />;
}
