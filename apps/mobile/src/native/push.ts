import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { LocalReminder, Push } from '../services';
import { attachButtons, BUTTON_TASK, onButtonPress } from './notificationButtons';
import { createChannels } from './notificationChannels';
import { SESSION_NOTIFICATION } from './sessionNotification';

const ANDROID_12 = 31;

function triggerOf({ at, channel }: LocalReminder): Notifications.NotificationTriggerInput {
  // A date that has just passed makes iOS throw, and Android drop the alert.
  if (at === 'now' || at <= Date.now()) return { channelId: channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    // iOS cuts the date to whole seconds, which would end a rest early.
    date: Math.ceil(at / 1000) * 1000,
    channelId: channel,
  };
}

/** The open app vibrates and speaks for itself, so an alert on top of that would be a second buzz. */
async function whileAppIsOpen({ request }: Notifications.Notification) {
  const isSession = request.identifier === SESSION_NOTIFICATION;
  // iOS asks from under Control Centre too, where the app keeps quiet.
  const alerts = !isSession && AppState.currentState !== 'active';
  return {
    shouldShowList: isSession || alerts,
    shouldShowBanner: alerts,
    shouldPlaySound: alerts,
    shouldSetBadge: false,
  };
}

function openExactAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}

export function createPush(): Push {
  // Android offers to ask again straight after a refusal. Once a launch is enough.
  let refused = false;

  return {
    async checkPermission() {
      // `status` is no guide: Android 13 says "denied" before it has ever asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain && !refused ? 'unasked' : 'denied';
    },

    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      refused = !(await Notifications.requestPermissionsAsync({ ios })).granted;
      return refused ? 'denied' : 'granted';
    },

    async register() {
      Notifications.setNotificationHandler({ handleNotification: whileAppIsOpen });
      // iOS has no channels, and refuses the task to an app that takes no remote push.
      if (Platform.OS !== 'android') return;
      await createChannels();
      await Notifications.registerTaskAsync(BUTTON_TASK);
    },

    async schedule(reminder) {
      const { id, channel, title, body, buttons } = reminder;
      const category = await attachButtons(id, buttons);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        trigger: triggerOf(reminder),
        content: {
          ...category,
          title,
          body,
          // Without it neither system vibrates. On Android the channel decides what is heard.
          sound: true,
          interruptionLevel: channel === 'reminders' ? 'active' : 'timeSensitive',
        },
      });
    },

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async list() {
      const waiting = await Notifications.getAllScheduledNotificationsAsync();
      const showing = await Notifications.getPresentedNotificationsAsync();
      const requests = [...waiting, ...showing.map(({ request }) => request)];
      return requests.map(({ identifier }) => identifier);
    },

    onPress: onButtonPress,
    ...(Platform.OS === 'android' && Platform.Version >= ANDROID_12 && { openExactAlarmSettings }),
  };
}
