import { RootStack } from '../RootStack';

export type ExerciseRoutes = {
  Catalog: undefined;
  Exercise: { exerciseId: string };
};

export const exerciseRoutes = <RootStack.Group>{null}</RootStack.Group>;
