import { formatDay, formatDistance } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { ToggleRow } from '../../../ui';
import { planPlace } from '../../history/sessionWords';
import type { PlannedRun } from '../plannedRuns';
import { ShortList } from '../ShortList';

interface PlannedRunRowsProps {
  offered: readonly PlannedRun[];
  counted: readonly PlannedRun[];
  onChange: (counted: PlannedRun[]) => void;
}

export function PlannedRunRows({ offered, counted, onChange }: PlannedRunRowsProps) {
  const { distanceUnit } = useSettings();

  function rowFor(pair: PlannedRun) {
    const { run, planned } = pair;
    const distance = formatDistance(run.run.distanceKm, distanceUnit);
    return (
      <ToggleRow
        title={`Count as ${planned.title}`}
        subtitle={`${distance} on ${formatDay(run.day)} · ${planPlace(planned)}`}
        value={counted.includes(pair)}
        onChange={(on) =>
          onChange(offered.filter((each) => (each === pair ? on : counted.includes(each))))
        }
      />
    );
  }
  return <ShortList title="In your plan" items={offered} rowFor={rowFor} />;
}
