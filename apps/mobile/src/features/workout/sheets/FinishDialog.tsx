import { formatCount } from '@plimsoll/training';

import { ConfirmDialog } from '../../../ui';
import { totalSetsDone, totalSetsLeft } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';

const NOTHING_LOGGED = {
  title: 'Leave this workout?',
  message: 'You have logged no sets, so there is nothing to save. You can start again at any time.',
  confirmLabel: 'Leave workout',
};

/** Asks before a workout ends early. */
export function FinishDialog({ onClose }: { onClose: () => void }) {
  const { workout, send } = usePlayer();
  const done = totalSetsDone(workout);
  const withSetsLeft = {
    title: `Finish with ${formatCount(totalSetsLeft(workout), 'set')} left?`,
    message: `The workout counts as done, with the ${formatCount(done, 'set')} that you logged.`,
    confirmLabel: 'Finish workout',
  };

  function finish() {
    onClose();
    send({ type: 'finish' });
  }

  return (
    <ConfirmDialog
      visible
      {...(done > 0 ? withSetsLeft : NOTHING_LOGGED)}
      cancelLabel="Keep going"
      onConfirm={finish}
      onCancel={onClose}
    />
  );
}
