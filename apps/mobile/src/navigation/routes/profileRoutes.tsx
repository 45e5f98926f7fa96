import { SyncScreen } from '../../screens/SyncScreen';
import { UnitsScreen } from '../../screens/UnitsScreen';
import { WeightsScreen } from '../../screens/WeightsScreen';
import { RootStack } from '../RootStack';

export type ProfileRoutes = {
  Units: undefined;
  Weights: undefined;
  Sync: undefined;
};

export const profileRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Units" getComponent={() => UnitsScreen} />
    <RootStack.Screen name="Weights" getComponent={() => WeightsScreen} />
    <RootStack.Screen name="Sync" getComponent={() => SyncScreen} />
  </RootStack.Group>
);
