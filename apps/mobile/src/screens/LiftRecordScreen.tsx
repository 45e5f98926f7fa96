import { exerciseById, liftProgression } from '@plimsoll/training';

import { useTrainee } from '../context/useRecords';
import { RecordStory } from '../features/progress/records/RecordStory';
import { WholeHistory } from '../features/progress/WholeHistory';
import type { ScreenProps } from '../navigation/types';
import { Screen, ScreenHeader } from '../ui';

export function LiftRecordScreen({ navigation, route: { params } }: ScreenProps<'LiftRecord'>) {
  const { name } = exerciseById(params.exerciseId, useTrainee().ownExercises);
  return (
    <Screen header={<ScreenHeader title={name} onBack={navigation.goBack} />}>
      <WholeHistory>
        {(history) => (
          <RecordStory outings={liftProgression(history, params.exerciseId, params.kind)} />
        )}
      </WholeHistory>
    </Screen>
  );
}
