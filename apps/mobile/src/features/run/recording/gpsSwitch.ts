import { pausedSince } from '@plimsoll/training';
import { millisecondsInHour } from 'date-fns/constants';

import type { Account } from '../../../context/account';
import type { Services, Unsubscribe } from '../../../services';
import { createQueue } from '../../../store/queue';
import type { ActiveRun } from '../activeRun';
import { currentRun } from './runStore';

/** A run paused for longer has been forgotten, and should not flatten the battery. */
const LONGEST_PAUSE_MS = 2 * millisecondsInHour;

/** GPS stays on through a pause: a Resume from the wrist could not start it again. */
function needsGps(run: ActiveRun | null, now: number): boolean {
  if (!run?.usesGps) return false;
  return now - (pausedSince(run) ?? now) < LONGEST_PAUSE_MS;
}

/** Keeps location updates on while a run needs them, and off at all other times. */
export function createGpsSwitch({ location, device, clock }: Services) {
  const inTurn = createQueue();
  // A failed start shows as a run with no signal. A failed stop is made again by the next fix.
  const start = () => inTurn(location.startUpdates).catch(() => undefined);
  const stop = () => inTurn(location.stopUpdates).catch(() => undefined);

  function follow({ active }: Account): Unsubscribe {
    const isNeeded = () => needsGps(currentRun(active), clock.now());
    let needed = false;

    function apply() {
      needed = isNeeded();
      if (!needed) void stop();
      else if (device.inForeground()) void start();
    }

    apply();
    const stopFollowing = active.state.subscribe(() => {
      if (isNeeded() !== needed) apply();
    });
    // Starting again revives updates that the system, or a visit to Settings, has ended.
    const stopWatching = device.watchForeground(() => {
      if (needed) apply();
    });
    return () => {
      stopFollowing();
      stopWatching();
      void stop();
    };
  }

  return { follow, stop };
}
