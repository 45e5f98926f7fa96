import type { Contents } from '@plimsoll/interchange';
import { formatNumber, fromKm } from '@plimsoll/training';

import { useSettings } from '../../context/useRecords';
import { Card, Divider, Row, Stat } from '../../ui';
import { SessionTile } from '../plan/SessionTile';

export function ContentsCard({ contents }: { contents: Contents }) {
  const { distanceUnit } = useSettings();
  const { workouts, sets, runs, distanceKm } = contents;
  const distance = formatNumber(fromKm(distanceKm, distanceUnit), 1);
  return (
    <Card padding="md">
      {workouts > 0 && (
        <Row gap="md">
          <SessionTile type="strength" />
          <Stat grow label="Workouts" value={formatNumber(workouts)} />
          <Stat grow label="Sets" value={formatNumber(sets)} />
        </Row>
      )}
      {workouts > 0 && runs > 0 && <Divider />}
      {runs > 0 && (
        <Row gap="md">
          <SessionTile type="run" />
          <Stat grow label="Runs" value={formatNumber(runs)} />
          <Stat grow label="Distance" value={distance} unit={distanceUnit} />
        </Row>
      )}
    </Card>
  );
}
