import { format } from 'date-fns/format';
import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';

import type { Glance, LiveActivity } from '../services';
import { tones } from '../theme/tokens';
import { attachButtons } from './notificationButtons';
import { SESSION_CHANNEL } from './notificationChannels';

export const SESSION_NOTIFICATION = 'under_way';
const MOST_BUTTONS = 3;

/** A notification cannot tick, so it says only what stays true while the app sleeps. */
function wordsOf({ type, sessionTitle, title, detail, clock, countdown, toGo, figures }: Glance) {
  if (clock.paused) return { title: `Paused at ${clock.reading}`, body: `${title} · ${detail}` };
  if (type === 'strength') {
    if (!countdown) return { title, body: detail };
    const ends = `${countdown.isSet ? 'Set' : 'Rest'} ends ${format(countdown.until, 'HH:mm:ss')}`;
    return { title, body: `${detail} · ${ends}` };
  }
  // Only GPS keeps the app awake to follow a run.
  if (!figures) return { title: sessionTitle, body: `${detail} · The clock is running` };
  return { title: toGo ? `${title} · ${toGo} to go` : title, body: `${clock.reading} · ${detail}` };
}

/** Android's counterpart of the live activity: one notification, posted again under the same id. */
export const sessionNotification: LiveActivity = {
  async show(glance) {
    await scheduleNotificationAsync({
      identifier: SESSION_NOTIFICATION,
      trigger: { channelId: SESSION_CHANNEL },
      content: {
        ...wordsOf(glance),
        ...(await attachButtons(SESSION_NOTIFICATION, glance.buttons.slice(0, MOST_BUTTONS))),
        color: tones[glance.type].solid,
        sound: false,
        autoDismiss: false,
        // A sticky notification is never passed on to a Wear OS watch.
        sticky: false,
      },
    });
  },

  end: () => dismissNotificationAsync(SESSION_NOTIFICATION),

  // Its presses come through `Push`, with those of every other notification.
  onPress: () => undefined,
};
