import type { Clock } from '@plimsoll/mobile/src/services';

import { createFakeLiveActivity } from './liveActivity';
import { createFakePush } from './push';

export function createLockScreenFakes(clock: Clock) {
  return { liveActivity: createFakeLiveActivity(), push: createFakePush(clock) };
}
