import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMembership } from '../features/membership/useMembership';
import { MissingDistanceBar } from '../features/run/summary/MissingDistanceBar';
import { ActiveSessionBar } from '../features/session/ActiveSessionBar';
import { CoachScreen } from '../screens/CoachScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { colors, typography } from '../theme/tokens';
import { Icon } from '../ui';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Today: 'today',
  Progress: 'stats-chart',
  Coach: 'chatbubble-ellipses',
  Profile: 'person',
} as const;

function MembersOnly({ children }: { children: ReactElement }) {
  return useMembership() === 'active' ? children : <PaywallScreen aboveTabBar />;
}

const membersOnly = ({ children }: { children: ReactElement }) => (
  <MembersOnly>{children}</MembersOnly>
);

export function MainTabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <ActiveSessionBar />
          <MissingDistanceBar />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: typography.tiny,
        // The bar's height is fixed, so a larger label would be cut off.
        tabBarAllowFontScaling: false,
        tabBarIconStyle: styles.icon,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
            size={22}
            tone={focused ? 'accent' : 'muted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} layout={membersOnly} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} layout={membersOnly} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ icon: { height: 24 } });
