import { OwnedWeights } from '../features/profile/weights/OwnedWeights';
import type { ScreenProps } from '../navigation/types';
import { Screen, ScreenHeader } from '../ui';

export function WeightsScreen({ navigation }: ScreenProps<'Weights'>) {
  return (
    <Screen header={<ScreenHeader title="Your weights" onBack={navigation.goBack} />}>
      <OwnedWeights />
    </Screen>
  );
}
