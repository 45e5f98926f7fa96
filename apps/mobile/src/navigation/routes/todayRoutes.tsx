import { CheckInScreen } from '../../screens/CheckInScreen';
import { PlanDayScreen } from '../../screens/PlanDayScreen';
import { PlanScreen } from '../../screens/PlanScreen';
import { ReviewScreen } from '../../screens/ReviewScreen';
import { RootStack } from '../RootStack';

export type TodayRoutes = {
  CheckIn: undefined;
  Plan: undefined;
  /** The id is the planned session's. */
  PlanDay: { sessionId: string };
  Review: undefined;
};

export const todayRoutes = (
  <RootStack.Group>
    {/* The swipe back would take a drag along a slider for itself. */}
    <RootStack.Screen
      name="CheckIn"
      component={CheckInScreen}
      options={{ gestureEnabled: false }}
    />
    <RootStack.Screen name="Plan" component={PlanScreen} />
    <RootStack.Screen name="PlanDay" component={PlanDayScreen} />
    <RootStack.Screen name="Review" component={ReviewScreen} />
  </RootStack.Group>
);
