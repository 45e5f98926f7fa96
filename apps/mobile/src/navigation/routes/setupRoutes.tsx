import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { MembershipScreen } from '../../screens/MembershipScreen';
import { RootStack } from '../RootStack';

export type SetupRoutes = {
  EditProfile: undefined;
  Membership: undefined;
};

export const setupRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Membership" component={MembershipScreen} />
  </RootStack.Group>
);
