import { formatRunTarget, type RunSession } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { Card, Text } from '../../../ui';
import { RouteCanvas } from '../../run/summary/RouteCanvas';
import { RunStats } from '../../run/summary/RunStats';

export function RunOverview({ session }: { session: RunSession }) {
  const { distanceUnit } = useSettings();
  const { target } = session.run;
  return (
    <Card>
      <RouteCanvas session={session} />
      <RunStats session={session} />
      {target && (
        <Text
          variant="caption"
          tone="muted"
        >{`Target: ${formatRunTarget(target, distanceUnit)}`}</Text>
      )}
    </Card>
  );
}
