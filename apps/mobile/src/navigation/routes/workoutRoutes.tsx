import { WorkoutScreen } from '../../screens/WorkoutScreen';
import { WorkoutSummaryScreen } from '../../screens/WorkoutSummaryScreen';
import { RootStack } from '../RootStack';

export type WorkoutRoutes = {
  Workout: undefined;
  WorkoutSummary: { sessionId: string };
};

export const workoutRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="Workout"
      component={WorkoutScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
  </RootStack.Group>
);
