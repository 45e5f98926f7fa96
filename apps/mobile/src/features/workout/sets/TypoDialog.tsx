import { formatLoad, type SetLog } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { ConfirmDialog } from '../../../ui';

interface TypoDialogProps {
  set: SetLog;
  /** The exercise's, where more than one is in view. */
  name?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function TypoDialog({ set, name = 'this lift', ...answers }: TypoDialogProps) {
  const load = formatLoad(set.loadKg, useSettings().weightUnit);
  const typed = set.seconds ? load : `${load} × ${set.reps}`;
  return (
    <ConfirmDialog
      visible
      title={`Was it ${typed}?`}
      message={`That is far more than expected for ${name}. A slip here would set a false record and skew your next target.`}
      confirmLabel="Yes, log it"
      cancelLabel="Change it"
      destructive
      {...answers}
    />
  );
}
