import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/accountRoutes';
import type { ExerciseRoutes } from './routes/exerciseRoutes';
import type { ProfileRoutes } from './routes/profileRoutes';
import type { ProgressRoutes } from './routes/progressRoutes';
import type { RunRoutes } from './routes/runRoutes';
import type { TodayRoutes } from './routes/todayRoutes';
import type { WorkoutRoutes } from './routes/workoutRoutes';

export type TabRoutes = {
  Today: undefined;
  Progress: undefined;
  Coach: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Paywall: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  ExerciseRoutes &
  ProfileRoutes &
  ProgressRoutes &
  RunRoutes &
  TodayRoutes &
  WorkoutRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

// React Navigation's way to type `useNavigation` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
