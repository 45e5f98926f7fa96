import {
  AndroidImportance,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';

import type { LocalReminder } from '../services';

export const SESSION_CHANNEL = 'under_way';

const INTERRUPTS = {
  importance: AndroidImportance.HIGH,
  enableVibrate: true,
  vibrationPattern: [0, 400, 150, 400],
};

/** Android keeps a channel as it was first made. To change how one behaves, give it a new id. */
const CHANNELS: Record<
  LocalReminder['channel'] | typeof SESSION_CHANNEL,
  NotificationChannelInput
> = {
  rest: { ...INTERRUPTS, name: 'End of a rest or a timed set', sound: null },
  run: { ...INTERRUPTS, name: 'Run steps' },
  reminders: { ...INTERRUPTS, name: 'Reminders' },
  // Many phones keep anything of a lower importance off the lock screen.
  [SESSION_CHANNEL]: {
    name: 'Session under way',
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  },
};

export async function createChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)),
  );
}
