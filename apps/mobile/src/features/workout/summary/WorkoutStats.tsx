import type { StrengthSession } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { Row, StatCard } from '../../../ui';
import { sessionStats } from '../../session/sessionStats';

export function WorkoutStats({ session }: { session: StrengthSession }) {
  const stats = sessionStats(session, useSettings());
  return (
    <Row>
      {stats.map((stat) => (
        <StatCard key={stat.label} {...stat} />
      ))}
    </Row>
  );
}
