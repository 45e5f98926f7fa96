import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

const APP = join(__dirname, '..');

let ios, android, linkedModules;

beforeAll(() => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  const { modResults, autolinkedModules } = JSON.parse(json)._internal;
  ({ ios, android } = modResults);
  linkedModules = autolinkedModules;
});

describe('the iOS app', () => {
  test('runs in the background only to record a run and to speak its cues', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('can ask for location while in use, and for nothing else', () => {
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts.sort()).toEqual([
      // The development client's, which takes it out of a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('shows live activities, which it updates itself', () => {
    expect(ios.infoPlist).toMatchObject({
      NSSupportsLiveActivities: true,
      ExpoWidgetsAppGroupIdentifier: 'group.app.plimsoll',
      ExpoWidgets_EnablePushNotifications: false,
    });
  });

  test('has three entitlements, and none for remote push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.plimsoll'],
    });
  });
});

describe('the Android app', () => {
  function askedForBy(library) {
    const path = join(APP, '../../node_modules', library, 'android/src/main/AndroidManifest.xml');
    const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
    const found = manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
    return [...found].map(([, name]) => name);
  }

  function ownPermissions({ blocked }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === blocked)
      .map(({ $ }) => $['android:name']);
  }

  test("has these permissions and no others, once its libraries' are merged in", () => {
    const libraries = [...linkedModules, ...Object.keys(dependencies)];
    const merged = new Set([
      ...ownPermissions({ blocked: false }),
      ...libraries.flatMap(askedForBy),
    ]);
    for (const name of ownPermissions({ blocked: true })) merged.delete(name);

    expect([...merged].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  // Gradle fetches these during a build, so their manifests cannot be read here.
  test.each([
    ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
    ['firebase-messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['installreferrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('blocks what %s would bring: %s', (_library, permission) => {
    expect(ownPermissions({ blocked: true })).toContain(permission);
  });

  test('is left out of backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('is not mirrored on a phone that reads from right to left', () => {
    const strings = android.strings.resources.string;
    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  test('may store a gigabyte, not the default 6 MB', () => {
    const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(size.value).toBe('1024');
  });
});
