import { RootStack } from '../RootStack';

export type ProfileRoutes = {
  Notifications: undefined;
  Partners: undefined;
  Import: undefined;
};

export const profileRoutes = <RootStack.Group>{null}</RootStack.Group>;
