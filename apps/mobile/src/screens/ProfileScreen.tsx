import { useNavigation } from '@react-navigation/native';

import { useUser } from '../context/AppContext';
import { AccountActions } from '../features/account/AccountActions';
import { useSignOut } from '../features/account/useSignOut';
import { LegalLinks } from '../features/legal/LegalLinks';
import { ProfileCard } from '../features/profile/ProfileCard';
import { LocationToggleRow } from '../features/run/LocationToggleRow';
import { ListGroup, ListRow, Screen, ScreenHeader } from '../ui';

export function ProfileScreen() {
  const { email } = useUser();
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  return (
    <Screen aboveTabBar header={<ScreenHeader title="Profile" trailing={email} />}>
      <ProfileCard />
      <ListGroup>
        <ListRow
          icon="refresh"
          title="Regenerate program"
          onPress={() => navigate('EditProfile')}
        />
        <ListRow
          icon="people-outline"
          title="Train Together"
          onPress={() => navigate('Partners')}
        />
        <ListRow icon="body-outline" title="Exercises" onPress={() => navigate('Catalog')} />
      </ListGroup>
      <ListGroup title="Optional connections">
        <LocationToggleRow />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          onPress={() => navigate('Notifications')}
        />
      </ListGroup>
      <ListGroup title="Account">
        <ListRow icon="card-outline" title="Membership" onPress={() => navigate('Membership')} />
        <ListRow
          icon="download-outline"
          title="Import history"
          onPress={() => navigate('Import')}
        />
      </ListGroup>
      <AccountActions onSignOut={signOut.request} />
      <LegalLinks />
      {signOut.dialog}
    </Screen>
  );
}
