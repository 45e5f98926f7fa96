import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { MembershipScreen } from '../../screens/MembershipScreen';
import { RootStack } from '../RootStack';

export type SetupRoutes = {
  EditProfile: undefined;
  Membership: undefined;
};

export const setupRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <RootStack.Screen name="Membership" getComponent={() => MembershipScreen} />
  </RootStack.Group>
);
