import { exerciseById } from '@plimsoll/training';

import { useTrainee } from '../context/useRecords';
import { LiftStory } from '../features/progress/records/LiftStory';
import { WholeHistory } from '../features/progress/WholeHistory';
import type { ScreenProps } from '../navigation/types';
import { Screen, ScreenHeader } from '../ui';

export function LiftRecordScreen({ navigation, route: { params } }: ScreenProps<'LiftRecord'>) {
  const { name } = exerciseById(params.exerciseId, useTrainee().ownExercises);
  return (
    <Screen header={<ScreenHeader title={name} onBack={navigation.goBack} />}>
      <WholeHistory>{(history) => <LiftStory history={history} {...params} />}</WholeHistory>
    </Screen>
  );
}
