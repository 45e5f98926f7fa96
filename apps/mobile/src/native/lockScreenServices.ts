import { Platform } from 'react-native';

import type { LockScreenServices } from '../services';
import { createIosActivity } from './liveActivity';
import { createPush } from './push';
import { sessionNotification } from './sessionNotification';

export function nativeLockScreenServices(): LockScreenServices {
  return {
    // On Android expo-widgets is a stub that succeeds and shows nothing.
    liveActivity: Platform.OS === 'ios' ? createIosActivity() : sessionNotification,
    push: createPush(),
  };
}
