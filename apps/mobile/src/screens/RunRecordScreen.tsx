import { runProgression } from '@plimsoll/training';

import { RecordStory } from '../features/progress/records/RecordStory';
import { WholeHistory } from '../features/progress/WholeHistory';
import type { ScreenProps } from '../navigation/types';
import { Screen, ScreenHeader } from '../ui';

export function RunRecordScreen({ navigation, route }: ScreenProps<'RunRecord'>) {
  const { distanceKm } = route.params;
  return (
    <Screen header={<ScreenHeader title={`Fastest ${distanceKm} km`} onBack={navigation.goBack} />}>
      <WholeHistory>
        {(history) => <RecordStory outings={runProgression(history, distanceKm)} />}
      </WholeHistory>
    </Screen>
  );
}
