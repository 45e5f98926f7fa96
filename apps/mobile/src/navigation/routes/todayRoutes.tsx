import { RootStack } from '../RootStack';

export type TodayRoutes = {
  CheckIn: undefined;
  PlanDay: { sessionId: string };
};

export const todayRoutes = <RootStack.Group>{null}</RootStack.Group>;
