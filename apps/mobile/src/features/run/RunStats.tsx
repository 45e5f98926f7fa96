import { formatClock, formatPace, type RunSession } from '@plimsoll/training';

import { useSettings } from '../../context/useRecords';
import { Row, Stat } from '../../ui';
import { distanceFigure } from './runWords';

/** A saved run's distance, time and pace, in a row for a card. */
export function RunStats({ session: { run, durationSec } }: { session: RunSession }) {
  const unit = useSettings().distanceUnit;
  const distance = run.distanceKm > 0 ? distanceFigure(run.distanceKm, unit) : '–';
  return (
    <Row wrap justify="space-between" gap="md">
      <Stat label="Distance" size="title" value={distance} unit={unit} />
      <Stat label="Time" size="title" value={formatClock(durationSec)} />
      <Stat
        label="Pace"
        size="title"
        value={formatPace(durationSec / run.distanceKm, unit)}
        unit={`/${unit}`}
      />
    </Row>
  );
}
