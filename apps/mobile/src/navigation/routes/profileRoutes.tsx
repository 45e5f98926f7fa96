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
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Units" component={UnitsScreen} />
    <RootStack.Screen name="Weights" component={WeightsScreen} />
    <RootStack.Screen name="Partners" component={PartnersScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="Membership" component={MembershipScreen} />
    <RootStack.Screen name="Sync" component={SyncScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
  </RootStack.Group>
);
