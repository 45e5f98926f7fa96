import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../context/AppContext';
import { useRecords } from '../context/useRecords';
import { useEntitlementRefresh, useMembership } from '../features/membership/useMembership';
import { RecoveryFeeds } from '../features/recovery/RecoveryFeeds';
import { useRunTicker } from '../features/run/recording/useRunTicker';
import { FirstSyncScreen } from '../screens/FirstSyncScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { navigationTheme } from '../theme/navigationTheme';
import { MainTabs } from './MainTabs';
import { RootStack } from './RootStack';
import { accountRoutes } from './routes/accountRoutes';
import { exerciseRoutes } from './routes/exerciseRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { progressRoutes } from './routes/progressRoutes';
import { runRoutes } from './routes/runRoutes';
import { todayRoutes } from './routes/todayRoutes';
import { workoutRoutes } from './routes/workoutRoutes';

const SESSION_SCREENS = ['Workout', 'WorkoutSummary', 'Run', 'RunSummary'];

function showsSession(state: NavigationState | undefined): boolean {
  return state?.routes.some(({ name }) => SESSION_SCREENS.includes(name)) ?? false;
}

/** The signed-in app: onboarding, then the paywall, then the tabs. */
export function RootNavigator() {
  const { records, setSessionOnScreen } = useAccount();
  const synced = useRecords(({ index }) => index.syncedAt !== null);
  const onboarded = useRecords(({ trainee }) => trainee !== null);
  const hasJoined = useMembership() !== 'none';
  useEntitlementRefresh();
  useRunTicker();

  // Older months wait until the first screen is up.
  useEffect(() => void records.loadHistory(), [records]);

  if (!synced) return <FirstSyncScreen />;
  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={(state) => setSessionOnScreen(showsSession(state))}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {!onboarded && <RootStack.Screen name="Onboarding" component={OnboardingScreen} />}
        {onboarded && !hasJoined && <RootStack.Screen name="Paywall" component={PaywallScreen} />}
        {onboarded && hasJoined && (
          <>
            <RootStack.Screen name="Tabs" component={MainTabs} />
            {todayRoutes}
            {workoutRoutes}
            {exerciseRoutes}
            {runRoutes}
            {progressRoutes}
            {profileRoutes}
          </>
        )}
        {accountRoutes}
      </RootStack.Navigator>
      {onboarded && <RecoveryFeeds />}
    </NavigationContainer>
  );
}
