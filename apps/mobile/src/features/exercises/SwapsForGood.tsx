import { exerciseById, liftName } from '@plimsoll/training';

import { useTrainee } from '../../context/useRecords';
import { useSave } from '../../context/useSave';
import { Notice } from '../../ui';
import { changedPreference } from './liftPreferences';

/** The lasting swaps that an exercise is on either side of, each with a way back. */
export function SwapsForGood({ exerciseId: shownId }: { exerciseId: string }) {
  const trainee = useTrainee();
  const save = useSave();
  const nameOf = (id: string) => liftName(exerciseById(id, trainee.ownExercises));

  return trainee.liftPreferences.map(({ exerciseId, replacedBy }) => {
    if (!replacedBy || ![exerciseId, replacedBy].includes(shownId)) return null;
    const onPress = () =>
      save.mutate([changedPreference(trainee, exerciseId, { replacedBy: undefined })]);
    return (
      <Notice
        key={exerciseId}
        icon="swap-horizontal"
        message={`Your plan has ${nameOf(replacedBy)} in place of ${nameOf(exerciseId)}.`}
        action={{ label: `Return to ${nameOf(exerciseId)}`, onPress }}
      />
    );
  });
}
