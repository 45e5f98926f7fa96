import { useStore } from 'zustand';

import { useAccount } from '../context/AppContext';
import { SyncStatusCard } from '../features/profile/sync/SyncStatusCard';
import { UnsentWork } from '../features/profile/sync/UnsentWork';
import { RepairButton } from '../features/repair/RepairButton';
import type { ScreenProps } from '../navigation/types';
import { Button, Screen, ScreenHeader, Text } from '../ui';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { sync, isDamaged } = useAccount();
  const { syncing } = useStore(sync.state);
  return (
    <Screen
      header={<ScreenHeader title="Sync" onBack={navigation.goBack} />}
      footer={<Button label="Sync now" loading={syncing} onPress={sync.request} />}
    >
      <SyncStatusCard />
      <UnsentWork />
      {isDamaged() && <RepairButton />}
      <Text variant="caption" tone="muted">
        Plimsoll saves to this phone first, then syncs by itself. A workout or run is sent when you
        finish it.
      </Text>
    </Screen>
  );
}
