import { AlertSettings } from '../features/lockScreen/alerts/AlertSettings';
import { PhoneSettingsRows } from '../features/lockScreen/PhoneSettingsRows';
import type { ScreenProps } from '../navigation/types';
import { Screen, ScreenHeader } from '../ui';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  return (
    <Screen header={<ScreenHeader title="Notifications" onBack={navigation.goBack} />}>
      <AlertSettings />
      <PhoneSettingsRows />
    </Screen>
  );
}
