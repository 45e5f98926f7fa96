import { activeSeconds } from '@plimsoll/training';

import type { ActiveRun } from '../run/activeRun';
import type { ActiveWorkout } from '../workout/activeWorkout';
import { withoutIdleTime } from '../workout/idleTime';

export type ActiveSession = ActiveWorkout | ActiveRun;

/** The time that the session would have in history, were it finished now. */
export function elapsedSeconds(session: ActiveSession, now: number): number {
  return activeSeconds(session.type === 'strength' ? withoutIdleTime(session, now) : session, now);
}
