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
  const volume = formatNumber(fromKg(sessionVolumeKg(session), weightUnit));
  return (
    <Row>
      <StatCard label="Volume" value={volume} unit={weightUnit} />
      <StatCard label="Time" value={formatClock(session.durationSec)} />
      <StatCard label="Sets" value={session.lifts.flatMap(workingSets).length} />
    </Row>
  );
}
