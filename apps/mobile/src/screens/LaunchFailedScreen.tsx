import { useApp } from '../context/AppContext';
import { RepairButton } from '../features/repair/RepairButton';
import { UnreadableError } from '../store/jsonStorage';
import { EmptyState, Screen } from '../ui';

export function LaunchFailedScreen({ error }: { error: Error }) {
  const { auth } = useApp();
  return (
    <Screen footer={error instanceof UnreadableError && <RepairButton />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Plimsoll could not open"
        message={error.message}
        action={{ label: 'Try again', onPress: () => void auth.launch() }}
      />
    </Screen>
  );
}
