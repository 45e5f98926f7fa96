import { RootStack } from '../RootStack';

export type SetupRoutes = {
  EditProfile: undefined;
  Membership: undefined;
};

export const setupRoutes = <RootStack.Group>{null}</RootStack.Group>;
