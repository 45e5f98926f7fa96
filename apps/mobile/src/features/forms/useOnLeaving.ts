import { useEffect, useRef } from 'react';

import { useServices } from '../../context/AppContext';

/** Calls `save` as the screen closes or the app leaves the front, so nothing typed is lost. */
export function useOnLeaving(save: () => void): void {
  const { device } = useServices();
  const latest = useRef(save);
  useEffect(() => {
    latest.current = save;
  });

  useEffect(() => {
    const stopWatching = device.watchForeground(() => latest.current());
    return () => {
      stopWatching();
      latest.current();
    };
  }, [device]);
}
