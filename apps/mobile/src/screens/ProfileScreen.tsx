import { useUser } from '../context/AppContext';
import { AccountActions } from '../features/account/AccountActions';
import { useSignOut } from '../features/account/useSignOut';
import { LegalLinks } from '../features/legal/LegalLinks';
import { AccountRows } from '../features/profile/AccountRows';
import { ConnectionRows } from '../features/profile/ConnectionRows';
import { ProfileCard } from '../features/profile/ProfileCard';
import { TrainingRows } from '../features/profile/TrainingRows';
import { Screen, ScreenHeader, Stack, Text } from '../ui';

export function ProfileScreen() {
  const { email } = useUser();
  const signOut = useSignOut();
  return (
    <Screen aboveTabBar header={<ScreenHeader title="Profile" trailing={email} />}>
      <ProfileCard />
      <TrainingRows />
      <ConnectionRows />
      <AccountRows />
      <AccountActions onSignOut={signOut.request} />
      <Stack gap="none">
        <LegalLinks />
        <Text variant="caption" tone="muted" align="center">
          Plimsoll gives general fitness guidance.{'\n'}It is not a medical device.
        </Text>
      </Stack>
      {signOut.dialog}
    </Screen>
  );
}
