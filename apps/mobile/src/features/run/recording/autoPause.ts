import { millisecondsInHour } from 'date-fns/constants';

import type { ActiveRun } from '../activeRun';
import { isAutoPaused } from '../runView';

/** After a longer one the run was left open, and nobody was running. */
const LONGEST_TO_GIVE_BACK_MS = 4 * millisecondsInHour;

/** The time that the latest auto-pause took off the clock, if the runner could have kept going. */
export function secondsLostToAutoPause(
  { pauses, autoPausedFrom }: Pick<ActiveRun, 'pauses' | 'autoPausedFrom'>,
  now: number,
): number {
  const pause = pauses.find(({ from }) => from === autoPausedFrom);
  const lostMs = pause ? Math.max(0, (pause.until ?? now) - pause.from) : 0;
  return lostMs <= LONGEST_TO_GIVE_BACK_MS ? Math.round(lostMs / 1000) : 0;
}

/** For a runner who kept going unseen. The time comes back, as a gap in the signal. */
export function withAutoPauseUndone(run: ActiveRun, now: number): ActiveRun {
  const { autoPausedFrom, track } = run;
  if (autoPausedFrom === undefined || !isAutoPaused(run)) return run;

  // Silence since the latest fix is counted when it ends.
  const unmeasuredMs = Math.max(0, (track.lastFix?.t ?? 0) - autoPausedFrom);
  return {
    ...run,
    // A pause of no length breaks the route here, and starts the wait for movement afresh.
    pauses: [...run.pauses.slice(0, -1), { from: now, until: now }],
    autoPausedFrom: undefined,
    gapSec: run.gapSec + Math.round(unmeasuredMs / 1000),
    turn: run.turn + 1,
  };
}
