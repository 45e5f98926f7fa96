import { CatalogScreen } from '../../screens/CatalogScreen';
import { ExerciseScreen } from '../../screens/ExerciseScreen';
import { RootStack } from '../RootStack';

export type ExerciseRoutes = {
  Catalog: undefined;
  Exercise: { exerciseId: string };
};

export const exerciseRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Catalog" component={CatalogScreen} />
    <RootStack.Screen name="Exercise" component={ExerciseScreen} />
  </RootStack.Group>
);
