import type { RunSession } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { Row, Stat } from '../../../ui';
import { sessionStats } from '../../session/sessionStats';

/** A saved run's distance, time and pace, in a row for a card. */
export function RunStats({ session }: { session: RunSession }) {
  const stats = sessionStats(session, useSettings());
  return (
    <Row wrap justify="space-between" gap="md">
      {stats.map((stat) => (
        <Stat key={stat.label} size="title" {...stat} />
      ))}
    </Row>
  );
}
