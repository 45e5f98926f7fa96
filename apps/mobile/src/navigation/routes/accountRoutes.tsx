import { RootStack } from '../RootStack';

export type AccountRoutes = {
  DeleteAccount: undefined;
};

export const accountRoutes = <RootStack.Group>{null}</RootStack.Group>;
