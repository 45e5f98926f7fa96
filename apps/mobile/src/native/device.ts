import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, BackHandler, Linking, Share } from 'react-native';

import type { Device } from '../services';

const VIBRATIONS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  alert: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** For niceties that the phone may refuse, as Android does once its activity is gone. */
function attempt(call: Promise<unknown>): void {
  call.catch(() => undefined);
}

export const device: Device = {
  localeUnits() {
    const [{ measurementSystem }] = getLocales();
    return {
      weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
      distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    };
  },
  inForeground: () => AppState.currentState === 'active',
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (now) => listener(now === 'active'));
    return () => subscription.remove();
  },
  watchBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
  keepAwake() {
    attempt(activateKeepAwakeAsync());
    return () => attempt(deactivateKeepAwake());
  },
  vibrate: (kind) => attempt(VIBRATIONS[kind]()),
  openSettings: () => attempt(Linking.openSettings()),
  openPage: (url) => attempt(openBrowserAsync(url)),
  shareText: (message) => attempt(Share.share({ message })),
};
