import { instantOn } from '@plimsoll/training';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import {
  INTERVALS,
  startRun,
  startWorkout,
  TWENTY_MINUTES,
} from '../../features/lockScreen/__tests__/lockedPhone';
import { createPush } from '../push';
import { sessionNotification } from '../sessionNotification';

jest.mock('react-native', () => ({ AppState: {}, Platform: {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FAR_AHEAD = instantOn('2099-01-01', '09:00');
const REST_OVER = {
  id: 'rest',
  channel: 'rest',
  at: FAR_AHEAD + 400,
  title: 'Rest is over',
  body: 'Back squat',
  buttons: [{ kind: 'logSet', label: 'Log set', command: 'workout:3:logSet' }],
};
const PRESS = { actionIdentifier: 'workout:3:logSet' };

const posted = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
const buttonsPosted = () =>
  new Map(Notifications.setNotificationCategoryAsync.mock.calls).get(
    posted().content.categoryIdentifier,
  );

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 34 });
});

describe('permission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['unasked', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('is %s for %j', async (permission, answer) => {
    Notifications.getPermissionsAsync.mockResolvedValue(answer);
    expect(await createPush().checkPermission()).toBe(permission);
  });

  test('is denied after one refusal, though Android would ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    const push = createPush();
    await push.requestPermission();
    expect(await push.checkPermission()).toBe('denied');
  });

  test.each([
    [true, { OS: 'android', Version: 31 }],
    [false, { OS: 'android', Version: 30 }],
    [false, { OS: 'ios', Version: '26.0' }],
  ])('for exact alarms has a page: %s on %j', (hasPage, platform) => {
    Object.assign(Platform, platform);
    expect('openExactAlarmSettings' in createPush()).toBe(hasPage);
  });
});

describe('an alert', () => {
  test('is set for the next whole second, so that iOS is never early', async () => {
    await createPush().schedule(REST_OVER);
    expect(posted().trigger).toEqual({ type: 'date', date: FAR_AHEAD + 1000, channelId: 'rest' });
  });

  test('whose time has just passed goes off at once', async () => {
    await createPush().schedule({ ...REST_OVER, at: Date.now() - 1 });
    expect(posted().trigger).toEqual({ channelId: 'rest' });
  });

  test('has buttons that carry their command and leave the phone locked', async () => {
    await createPush().schedule(REST_OVER);
    expect(buttonsPosted()).toEqual([
      {
        identifier: 'workout:3:logSet',
        buttonTitle: 'Log set',
        options: { opensAppToForeground: false },
      },
    ]);
  });

  test('is cancelled whether it is waiting or showing', async () => {
    await createPush().cancel('rest');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('rest');
  });

  test('is listed whether it is waiting or showing', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'step2' }]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'step1' } },
    ]);
    expect(await createPush().list()).toEqual(['step2', 'step1']);
  });
});

describe('while the app is open', () => {
  async function handling(identifier, appState = 'active') {
    AppState.currentState = appState;
    await createPush().register();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    return handleNotification({ request: { identifier } });
  }

  test('an alert adds no second buzz', async () => {
    expect(Object.values(await handling('rest'))).toEqual([false, false, false, false]);
  });

  test('an alert is heard if Control Centre covers the app', async () => {
    expect(await handling('rest', 'inactive')).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test("the session's notification is still posted, silently", async () => {
    expect(await handling('under_way')).toMatchObject({
      shouldShowList: true,
      shouldPlaySound: false,
    });
  });
});

describe('a press', () => {
  test('keeps the Android task running until its command is done', async () => {
    const done = [];
    const push = createPush();
    push.onPress((command) => new Promise(setImmediate).then(() => done.push(command)));
    await push.register();

    const [name] = Notifications.registerTaskAsync.mock.lastCall;
    await new Map(defineTask.mock.calls).get(name)({ data: PRESS, error: null });
    expect(done).toEqual(['workout:3:logSet']);
  });

  test('reaches an app that is running', () => {
    const receive = jest.fn();
    createPush().onPress(receive);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(PRESS);
    expect(receive).toHaveBeenCalledWith('workout:3:logSet');
  });

  test('reaches an app that it launched', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(PRESS);
    const receive = jest.fn();
    createPush().onPress(receive);
    expect(receive).toHaveBeenCalledWith('workout:3:logSet');
  });

  test('needs no task on iOS, which would refuse one', async () => {
    Platform.OS = 'ios';
    await createPush().register();
    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });
});

describe("Android's session notification", () => {
  async function showRest() {
    const { press, glance } = await startWorkout();
    await press('Log set');
    await sessionNotification.show(glance());
  }

  test('says when the rest ends, since it cannot tick', async () => {
    await showRest();
    expect(posted().content).toMatchObject({
      title: 'Back squat',
      body: 'Set 2 of 3 · 80 kg × 5 · Rest ends 09:01:30',
    });
  });

  test('has three buttons', async () => {
    await showRest();
    const labels = buttonsPosted().map(({ buttonTitle }) => buttonTitle);
    expect(labels).toEqual(['Log set', '+30 s', 'Skip rest']);
  });

  test('is silent, and of the kind that reaches a watch', async () => {
    await showRest();
    expect(posted().content).toMatchObject({ sound: false, sticky: false });
  });

  test('is removed when the session ends', async () => {
    await showRest();
    await sessionNotification.end();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(posted().identifier);
  });

  test("gives a run's step, time, distance and pace", async () => {
    const { runFor, glance } = await startRun({ target: INTERVALS });
    await runFor(60);
    await sessionNotification.show(glance());
    expect(posted().content).toMatchObject({
      title: 'Warm up · 200 m to go',
      body: '1:00 · 0.20 km · 5:00 /km',
    });
  });

  test('gives no time or step on a treadmill, where they would freeze', async () => {
    const { glance } = await startRun({ target: TWENTY_MINUTES, mode: 'treadmill' });
    await sessionNotification.show(glance());
    expect(posted().content).toMatchObject({
      title: 'Morning run',
      body: 'Treadmill · The clock is running',
    });
  });
});
