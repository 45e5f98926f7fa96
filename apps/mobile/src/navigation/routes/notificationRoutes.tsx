import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { RootStack } from '../RootStack';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationRoutes = (
  <RootStack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
);
