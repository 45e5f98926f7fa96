import { RootStack } from '../RootStack';

export type WorkoutRoutes = {
  Workout: undefined;
  WorkoutSummary: { sessionId: string };
};

export const workoutRoutes = <RootStack.Group>{null}</RootStack.Group>;
