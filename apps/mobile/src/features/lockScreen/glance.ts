import { clockZero, formatClock, isPaused, type Trainee } from '@plimsoll/training';

import type { Glance } from '../../services';
import { elapsedSeconds, type ActiveSession } from '../session/activeSession';
import { runGlance } from './runGlance';
import { workoutGlance } from './workoutGlance';

/** All that the lock screen, the Dynamic Island and the watch show comes from here. */
export function glanceOf(session: ActiveSession, trainee: Trainee, now: number): Glance {
  return {
    type: session.type,
    sessionTitle: session.title,
    clock: {
      zeroAt: clockZero(session),
      reading: formatClock(elapsedSeconds(session, now)),
      paused: isPaused(session),
    },
    ...(session.type === 'run' ? runGlance(session, now) : workoutGlance(session, trainee, now)),
  };
}
