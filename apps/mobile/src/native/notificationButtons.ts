import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { OnPress, RemoteButton } from '../services';

export const BUTTON_TASK = 'notification-buttons';

/**
 * Gives a notification its buttons, through a category of its own.
 *
 * The command is the action's identifier and not the notification's data. Android swaps the data
 * behind a button that keeps its identifier, so a stale tap on a watch would log the next set too.
 */
export async function attachButtons(id: string, buttons: RemoteButton[] = []) {
  if (buttons.length === 0) return {};
  await Notifications.setNotificationCategoryAsync(
    id,
    buttons.map(({ command, label }) => ({
      identifier: command,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  return { categoryIdentifier: id };
}

/** One press can arrive by more than one of these ways. A command that is repeated does nothing. */
export const onButtonPress: OnPress = (receive) => {
  // Android, in the background or killed.
  defineTask<Notifications.NotificationTaskPayload>(BUTTON_TASK, async ({ data, error }) => {
    if (!error && 'actionIdentifier' in data) await receive(data.actionIdentifier);
  });

  Notifications.addNotificationResponseReceivedListener(
    ({ actionIdentifier }) => void receive(actionIdentifier),
  );

  // The press that launched the app came before there was a listener.
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) {
    Notifications.clearLastNotificationResponse();
    void receive(launchedBy.actionIdentifier);
  }
};
