import { Linking, Platform } from 'react-native';

import { useAction } from '../../context/useAction';
import { Icon, ListGroup, ListRow, Text } from '../../ui';
import { useRestore } from './useBilling';

const STORE = Platform.select({
  android: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
  default: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
});

export function StoreActions() {
  const restore = useRestore();
  // The system hands this address to the store's app, which an in-app browser would not.
  const openStore = useAction(() => Linking.openURL(STORE.url));
  return (
    <>
      <ListGroup>
        <ListRow
          icon="card-outline"
          title={`Manage in ${STORE.name}`}
          subtitle="Change plan or cancel"
          trailing={<Icon name="open-outline" size={18} tone="muted" />}
          onPress={() => openStore.mutate()}
        />
        <ListRow
          icon="refresh"
          title="Restore purchase"
          subtitle={restore.isPending ? 'Checking…' : 'If you have paid and it does not show'}
          trailing={null}
          disabled={restore.isPending}
          onPress={() => restore.mutate()}
        />
      </ListGroup>
      <Text variant="caption" tone="muted">
        A membership bought in {STORE.name} renews until you cancel it there. Deleting the app or
        your account does not cancel it. When it ends, Today and Coach lock, and your history stays.
      </Text>
    </>
  );
}
