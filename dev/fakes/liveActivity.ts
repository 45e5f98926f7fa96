import type { Glance, LiveActivity } from '@plimsoll/mobile/src/services';
import { createStore } from 'zustand/vanilla';

import { createFakePresses } from './presses';

export function createFakeLiveActivity() {
  const shown = createStore<Glance | null>(() => null);
  const seen = { updates: 0 };
  const { onPress, press } = createFakePresses();
  const liveActivity: LiveActivity = {
    async show(glance) {
      seen.updates += 1;
      shown.setState(glance, true);
    },
    end: async () => shown.setState(null, true),
    onPress,
  };
  return { ...liveActivity, shown, seen, press };
}
