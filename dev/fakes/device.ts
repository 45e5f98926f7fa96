import type { Device } from '@plimsoll/mobile/src/services';
import type { Units } from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

/** Keeps a record of what the app asked of the phone. */
export function createFakeDevice() {
  const foreground = createStore(() => true);
  const backPresses = createStore(() => 0);
  const locale: Units = { weightUnit: 'kg', distanceUnit: 'km' };
  const seen = {
    keptAwake: false,
    settingsOpened: 0,
    vibrations: [] as string[],
    pages: [] as string[],
    sharedTexts: [] as string[],
  };
  const device: Device = {
    localeUnits: () => locale,
    inForeground: foreground.getState,
    watchForeground: (listener) => foreground.subscribe((now) => listener(now)),
    watchBackButton: (listener) => backPresses.subscribe(listener),
    keepAwake() {
      seen.keptAwake = true;
      return () => (seen.keptAwake = false);
    },
    vibrate: (kind) => seen.vibrations.push(kind),
    openSettings: () => (seen.settingsOpened += 1),
    openPage: (url) => seen.pages.push(url),
    shareText: (text) => seen.sharedTexts.push(text),
  };
  const pressBack = () => backPresses.setState((count) => count + 1);
  return { ...device, foreground, locale, pressBack, seen };
}
