import {
  formatClock,
  formatDistance,
  formatPace,
  type DistanceUnit,
  type RunSize,
} from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { ConfirmDialog } from '../../../ui';
import type { RunSizeForm } from './useRunSize';

function questionAbout({ distanceKm, durationSec }: RunSize, unit: DistanceUnit) {
  if (distanceKm === 0) {
    return {
      title: 'Save without a distance?',
      message:
        'The time counts toward your load, but not toward your weekly distance. You can add it later in History.',
    };
  }
  return {
    title: `${formatDistance(distanceKm, unit, 2)} in ${formatClock(durationSec)}?`,
    message: `That is a pace of ${formatPace(durationSec / distanceKm, unit)} /${unit}. A slip here would skew your records and your next runs.`,
  };
}

interface DoubtDialogProps {
  size: Pick<RunSizeForm, 'doubted' | 'saveAndLeave' | 'retype'>;
}

export function DoubtDialog({ size: { doubted, saveAndLeave, retype } }: DoubtDialogProps) {
  const unit = useSettings().distanceUnit;
  if (!doubted) return null;
  return (
    <ConfirmDialog
      visible
      {...questionAbout(doubted, unit)}
      confirmLabel="Save anyway"
      cancelLabel="Change it"
      destructive
      onConfirm={() => saveAndLeave(doubted)}
      onCancel={retype}
    />
  );
}
