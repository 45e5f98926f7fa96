import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen } from '../../ui';

export function SessionGone() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="trash-outline"
        tone="hold"
        title="This session is gone"
        message="It was deleted, or moved to another day in History."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
