import type { Fix } from '@plimsoll/training';
import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Location } from '../services';
import { tones } from '../theme/tokens';

const TASK = 'run-location';

// By default a fix is good to about 100 m, and Android spaces even its "highest" ones 25 m apart.
const EVERY_SECOND: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const WHILE_LOCKED: ExpoLocation.LocationTaskOptions = {
  ...EVERY_SECOND,
  activityType: ExpoLocation.ActivityType.Fitness,
  // Documented as false unless set, but iOS takes it as true and stops at the first red light.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this service, permission "while using the app" is enough on Android too.
  foregroundService: {
    notificationTitle: 'Recording your run',
    notificationBody: 'Plimsoll uses your location until you finish.',
    notificationColor: tones.run.dim,
  },
};

function fixOf({ coords, timestamp }: ExpoLocation.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracy: coords.accuracy,
  };
}

export function createLocation(): Location {
  // Android offers to ask again straight after a refusal. Once a launch is enough.
  let refused = false;

  return {
    async checkAccess() {
      // With location switched off, Android starts updates without complaint and sends none.
      if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'off';
      const { granted, canAskAgain, ios, android } =
        await ExpoLocation.getForegroundPermissionsAsync();
      if (!granted) return canAskAgain && !refused ? 'unasked' : 'denied';
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
        ? 'approximate'
        : 'granted';
    },

    async requestAccess() {
      refused = !(await ExpoLocation.requestForegroundPermissionsAsync()).granted;
    },

    watch(listener) {
      const watching = ExpoLocation.watchPositionAsync(
        { ...EVERY_SECOND, mayShowUserSettingsDialog: false },
        (position) => listener(fixOf(position)),
        // A watch that is refused gives no fixes, which the screen shows as still searching.
      ).catch(() => null);
      return () => void watching.then((subscription) => subscription?.remove());
    },

    onFixes(receive) {
      defineTask<{ locations: ExpoLocation.LocationObject[] }>(TASK, async ({ data, error }) => {
        // iOS reports a lost signal as an error, and goes on trying.
        await receive(error ? [] : data.locations.map(fixOf));
      });
    },

    startUpdates: () => ExpoLocation.startLocationUpdatesAsync(TASK, WHILE_LOCKED),

    async stopUpdates() {
      if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK)) {
        await ExpoLocation.stopLocationUpdatesAsync(TASK);
      }
    },
  };
}
