import {
  formatClock,
  formatNumber,
  fromKg,
  sessionVolumeKg,
  workingSets,
  type StrengthSession,
} from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { Row, StatCard } from '../../../ui';

export function WorkoutStats({ session }: { session: StrengthSession }) {
  const { weightUnit } = useSettings();
  const volumeKg = sessionVolumeKg(session);
  const lifts = session.lifts.map(workingSets).filter((sets) => sets.length > 0);
  return (
    <Row>
      {volumeKg > 0 ? (
        <StatCard
          label="Volume"
          value={formatNumber(fromKg(volumeKg, weightUnit))}
          unit={weightUnit}
        />
      ) : (
        <StatCard label="Exercises" value={lifts.length} />
      )}
      <StatCard label="Time" value={formatClock(session.durationSec)} />
      <StatCard label="Sets" value={lifts.flat().length} />
    </Row>
  );
}
