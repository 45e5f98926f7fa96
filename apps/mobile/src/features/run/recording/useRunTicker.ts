import { useEffect } from 'react';

import { useAccount, useServices } from '../../../context/AppContext';
import { useActiveSession } from '../../session/useActiveSession';
import { catchUpRun } from './recorder';

const TICK_MS = 500;

/** Keeps a run's timed steps going on any screen. A treadmill has no fixes to do it. */
export function useRunTicker(): void {
  const account = useAccount();
  const { clock, device } = useServices();
  const running = useActiveSession((session) => session?.type === 'run');

  useEffect(() => {
    if (!running) return;
    const tick = () => void catchUpRun(account, clock.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = device.watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [running, account, clock, device]);
}
