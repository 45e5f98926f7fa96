import Constants from 'expo-constants';

import type { AccountServices } from '../services';
import { startCrashReports } from './crashReports';

export function nativeAccountServices(): AccountServices {
  return {
    // No health store or ring is wired in, so Profile offers none.
    recoverySources: [],
    crashReports: startCrashReports({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `plimsoll@${Constants.expoConfig?.version}`,
    }),
  };
}
