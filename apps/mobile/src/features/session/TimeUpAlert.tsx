import { useEffect } from 'react';

import { useServices } from '../../context/AppContext';
import { useClock } from '../../context/useClock';

/** Time that ran out longer ago did so while the phone was locked, and is old news. */
const FRESH_MS = 2000;

/** Vibrates once, as the clock reaches `at`. It draws nothing. */
export function TimeUpAlert({ at }: { at: number | null }) {
  const { device } = useServices();
  const isUp = useClock((now) => at !== null && now >= at && now < at + FRESH_MS);
  useEffect(() => {
    if (isUp && device.inForeground()) device.vibrate('alert');
  }, [isUp, device]);
  return null;
}
