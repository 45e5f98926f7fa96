import type { OwnExercise } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTrainee } from '../../context/useRecords';
import { useSave } from '../../context/useSave';
import { ConfirmDialog, ListRow } from '../../ui';
import { deletingEntries, restoringEntries } from './ownExerciseChanges';

/** A deleted exercise can still be reached from a workout that had it, and restored there. */
export function DeleteExerciseRow({ own }: { own: OwnExercise }) {
  const trainee = useTrainee();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const restore = useSave();
  const remove = useSave(() => navigation.goBack());

  function confirm() {
    setAsking(false);
    remove.mutate(deletingEntries(trainee, own));
  }

  if (own.deleted) {
    return (
      <ListRow
        icon="arrow-undo-outline"
        title="Restore exercise"
        trailing={null}
        onPress={() => restore.mutate(restoringEntries(own))}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete exercise"
        tone="danger"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={`Delete ${own.name}?`}
        message="It leaves your exercises and your plan. Any sets that you logged stay in your history."
        confirmLabel="Delete it"
        destructive
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
