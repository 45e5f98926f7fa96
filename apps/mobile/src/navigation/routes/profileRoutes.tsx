import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { ImportScreen } from '../../screens/ImportScreen';
import { MembershipScreen } from '../../screens/MembershipScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { PartnersScreen } from '../../screens/PartnersScreen';
import { SyncScreen } from '../../screens/SyncScreen';
import { UnitsScreen } from '../../screens/UnitsScreen';
import { WeightsScreen } from '../../screens/WeightsScreen';
import { RootStack } from '../RootStack';

export type ProfileRoutes = {
  EditProfile: undefined;
  Units: undefined;
  Weights: undefined;
  Partners: undefined;
  Notifications: undefined;
  Membership: undefined;
  Sync: undefined;
  Import: undefined;
};

export const profileRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <RootStack.Screen name="Units" getComponent={() => UnitsScreen} />
    <RootStack.Screen name="Weights" getComponent={() => WeightsScreen} />
    <RootStack.Screen name="Partners" getComponent={() => PartnersScreen} />
    <RootStack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
    <RootStack.Screen name="Membership" getComponent={() => MembershipScreen} />
    <RootStack.Screen name="Sync" getComponent={() => SyncScreen} />
    <RootStack.Screen name="Import" getComponent={() => ImportScreen} />
  </RootStack.Group>
);
