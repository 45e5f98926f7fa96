import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../ui';

/** Needs no profile or membership. `onSignOut` comes from `useSignOut`. */
export function AccountActions({ onSignOut }: { onSignOut: () => void }) {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow icon="share-outline" title="Export data" onPress={() => navigate('Export')} />
      <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={onSignOut} />
      <ListRow
        icon="trash-outline"
        title="Delete account"
        tone="danger"
        onPress={() => navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
