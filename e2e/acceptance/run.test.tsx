import { createLocation } from '@plimsoll/mobile/src/native/location';
import { runView } from '@plimsoll/mobile/src/features/run/runView';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { startLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { fixesOf } from '../../dev/routes';
import { aSignedInPhone, onServer } from '../support/phones';
import { aRunner, holdFinish } from '../support/runs';
import { launch, lockFor, openApp, tap, type } from '../support/screens';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  watchPositionAsync: async () => ({ remove() {} }),
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: jest.fn(async () => undefined),
}));

/** Runs the task that the app started updates for, as the system does. */
function wakeWith({ lat, lng, t, accuracy }) {
  const [started] = startLocationUpdatesAsync.mock.lastCall;
  const [, task] = defineTask.mock.calls.find(([name]) => name === started);
  const location = { timestamp: t, coords: { latitude: lat, longitude: lng, accuracy } };
  return task({ data: { locations: [location] }, error: null });
}

describe('Acceptance check 6: Background run', () => {
  test('five minutes of walking with no screen grow the distance and the live activity', async () => {
    const phone = await aSignedInPhone({ entries: aRunner() });
    const app = await launch({ ...phone, location: createLocation() });
    const { active } = await app.account();
    await tap('Free run');
    await tap('Start run');
    await screen.findByText('Pace now');
    await cleanupAsync();
    phone.device.foreground.setState(false);

    const eachMinute = [];
    const walk = fixesOf({ metres: 500, secPerKm: 600, startAt: phone.clock.now() });
    for (const [second, fix] of walk.entries()) {
      phone.clock.set(fix.t);
      await wakeWith(fix);
      const { distanceKm } = runView(active.state.getState().session, fix.t);
      const { clock, detail } = phone.liveActivity.shown.getState();
      if (second % 60 === 0)
        eachMinute.push([Math.round(distanceKm * 1000), clock.reading, detail]);
    }

    expect(eachMinute).toEqual([
      [0, '0:00', '0.00 km · – /km'],
      [100, '1:00', '0.10 km · 10:00 /km'],
      [200, '2:00', '0.20 km · 10:00 /km'],
      [300, '3:00', '0.30 km · 10:00 /km'],
      [400, '4:00', '0.40 km · 10:00 /km'],
      [500, '5:00', '0.50 km · 10:00 /km'],
    ]);
  });
});

describe('Acceptance check 7: Location denied', () => {
  test('the run explains itself, takes a typed distance and saves', async () => {
    const { phone } = await openApp({ entries: aRunner() });
    phone.location.access.setState('denied');

    await tap('Free run');
    expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
    await tap('Start run');
    expect(await screen.findByText('You type the distance when you finish.')).toBeOnTheScreen();
    await lockFor(phone, 1800);
    await holdFinish();
    await type('Distance', '5,2');
    await tap('Save run');

    await waitFor(async () =>
      expect(await onServer(phone, 'session')).toMatchObject([
        { durationSec: 1800, run: { mode: 'outdoor', distanceKm: 5.2, hasRoute: false } },
      ]),
    );
  });
});
