import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createLocation } from '../location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function phoneAnswers(permission, switchedOn = true) {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['unasked', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('access is %s for %j', async (access, permission) => {
  phoneAnswers(permission);
  expect(await createLocation().checkAccess()).toBe(access);
});

test('a permission is no use with location switched off', async () => {
  phoneAnswers({ granted: true }, false);
  expect(await createLocation().checkAccess()).toBe('off');
});

test('one refusal is enough, though Android would ask again', async () => {
  phoneAnswers({ granted: false, canAskAgain: true });
  const location = createLocation();
  await location.requestAccess();
  expect(await location.checkAccess()).toBe('denied');
});

test('updates come every second, never pause themselves and go on while locked', async () => {
  await createLocation().startUpdates();
  expect(ExpoLocation.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: 6,
    distanceInterval: 0,
    timeInterval: 1000,
    activityType: 3,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording your run' },
  });
});

test('updates that never started are not stopped, which would throw', async () => {
  ExpoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await createLocation().stopUpdates();
  expect(ExpoLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('an error from the system is a batch with no fixes', async () => {
  const receive = jest.fn();
  createLocation().onFixes(receive);
  const [, task] = defineTask.mock.lastCall;
  await task({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(receive).toHaveBeenCalledWith([]);
});
