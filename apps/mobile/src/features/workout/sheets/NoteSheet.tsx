import { lastOuting, MAX_LIFT_NOTE } from '@plimsoll/training';
import { useState } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { Input } from '../../../ui';
import { FormSheet } from '../../forms/FormSheet';
import { useSheetAction } from '../../forms/useSheetAction';
import type { ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';

export function NoteSheet({
  liftIndex,
  lift,
  exercise,
  onClose,
}: ShownLift & { onClose: () => void }) {
  const { attempt } = usePlayer();
  const earlier = lastOuting(useTrainee().sessions, exercise.id)?.lift.note;
  const [note, setNote] = useState(lift.note ?? '');
  const save = useSheetAction(attempt, onClose);

  return (
    <FormSheet
      title="Note"
      subtitle={exercise.name}
      saveLabel="Save note"
      isDirty={note !== (lift.note ?? '')}
      onSave={() => save.run({ type: 'noteLift', liftIndex, note })}
      saving={save}
      onClose={onClose}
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
    </FormSheet>
  );
}
