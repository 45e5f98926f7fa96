import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
  type ReactNativeOptions,
} from '@sentry/react-native';

import type { CrashReports } from '../services';
import { anonymousEvent } from './anonymousEvent';

/** Errors only. With no DSN, Sentry is never started. */
export function startCrashReports(
  options: Pick<ReactNativeOptions, 'dsn' | 'release' | 'transport'>,
): CrashReports {
  if (!options.dsn) return { report: () => undefined };

  init({
    ...options,
    // The native SDK sends reports that skip `beforeSend`, and stores them while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      // Hermes tracks unhandled rejections itself.
      reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      dedupeIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: anonymousEvent,
  });
  return { report: (error) => void captureException(error) };
}
