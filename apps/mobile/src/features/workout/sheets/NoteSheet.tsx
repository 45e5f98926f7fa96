import { lastOuting, MAX_LIFT_NOTE } from '@plimsoll/training';
import { useState } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { BottomSheet, Button, Input } from '../../../ui';
import { useSheetAction } from '../../exercises/useSheetAction';
import type { ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';

/** Closing it in any way keeps what was typed. */
export function NoteSheet({
  liftIndex,
  lift,
  exercise,
  onClose,
}: ShownLift & { onClose: () => void }) {
  const { send, attempt } = usePlayer();
  const earlier = lastOuting(useTrainee().sessions, exercise.id)?.lift.note;
  const [note, setNote] = useState(lift.note ?? '');
  const action = { type: 'noteLift', liftIndex, note } as const;
  const save = useSheetAction(attempt, onClose);

  function dismiss() {
    if (note !== (lift.note ?? '')) send(action);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title="Note"
      subtitle={exercise.name}
      onClose={dismiss}
      footer={
        <>
          {save.failure}
          <Button label="Save note" loading={save.isPending} onPress={() => save.run(action)} />
        </>
      }
    >
      <Input
        label="Exercise note"
        hideLabel
        placeholder="Seat height, grip, how it felt"
        hint={earlier ? `Last time: ${earlier}` : 'You will see it next time.'}
        multiline
        maxLength={MAX_LIFT_NOTE}
        value={note}
        onChangeText={setNote}
      />
    </BottomSheet>
  );
}
