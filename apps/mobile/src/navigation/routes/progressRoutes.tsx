import { RootStack } from '../RootStack';

export type ProgressRoutes = {
  SessionDetail: { sessionId: string };
};

export const progressRoutes = <RootStack.Group>{null}</RootStack.Group>;
