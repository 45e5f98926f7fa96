import { RootStack } from '../RootStack';

export type ProfileRoutes = {
  Units: undefined;
  Weights: undefined;
  Sync: undefined;
};

export const profileRoutes = <RootStack.Group>{null}</RootStack.Group>;
