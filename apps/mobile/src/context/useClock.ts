import { dayOf, type Day } from '@plimsoll/training';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './AppContext';

/**
 * A value that follows the clock, such as the seconds of rest left. The component renders only
 * when the value changes.
 */
export function useClock<T extends string | number | boolean | null>(
  read: (now: number) => T,
  everyMs = 250,
): T {
  const { clock, device } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, everyMs);
      const stopWatching = device.watchForeground(onTick);
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
    [device, everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

export const useToday = (): Day => useClock(dayOf, 10_000);
