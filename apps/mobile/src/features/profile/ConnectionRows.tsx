import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/AppContext';
import { ListGroup, ListRow } from '../../ui';
import { RecoveryToggleRow } from '../recovery/RecoveryToggleRow';
import { LocationToggleRow } from '../run/location/LocationToggleRow';

export function ConnectionRows() {
  const { recoverySources } = useServices();
  const { navigate } = useNavigation();
  return (
    <ListGroup title="Optional connections">
      {recoverySources.map((recovery) => (
        <RecoveryToggleRow key={recovery.source} recovery={recovery} />
      ))}
      <LocationToggleRow />
      <ListRow
        icon="notifications-outline"
        title="Notifications"
        onPress={() => navigate('Notifications')}
      />
    </ListGroup>
  );
}
