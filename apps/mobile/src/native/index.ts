import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../services';
import { createBilling } from './billing';
import { startCrashReports } from './crashReports';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { files } from './files';
import { createIosActivity } from './liveActivity';
import { createLocation } from './location';
import { createNetwork } from './network';
import { newId } from './newId';
import { createPush } from './push';
import { sessionNotification } from './sessionNotification';
import { socialSignIns } from './socialSignIns';
import { speech } from './speech';
import { tokenStore } from './tokenStore';

export function nativeServices(apiUrl: string): Services {
  return {
    // First, so that a failure in starting the others is reported.
    crashReports: startCrashReports({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `plimsoll@${Constants.expoConfig?.version}`,
    }),
    clock: { now: Date.now },
    newId,
    storage: AsyncStorage,
    tokenStore,
    network: createNetwork(apiUrl),
    device,
    files,
    DateTimePicker,
    location: createLocation(),
    speech,
    // On Android expo-widgets is a stub that succeeds and shows nothing.
    liveActivity: Platform.OS === 'ios' ? createIosActivity() : sessionNotification,
    push: createPush(),
    // No health store or ring is wired in, so Profile offers none.
    recoverySources: [],
    socialSignIns: socialSignIns(),
    createBilling,
  };
}
