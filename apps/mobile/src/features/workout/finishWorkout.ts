import { MAX_SETS_PER_LIFT, type Entry, type LiftLog, type Session } from '@plimsoll/training';

import { closeSession } from '../session/openSession';
import type { ActiveLift, ActiveWorkout } from './activeWorkout';
import { totalSetsDone } from './currentSet';
import { wasForgotten } from './idleTime';

function closeLift(lift: ActiveLift): LiftLog {
  const { exerciseId, swappedFrom, note, hurt, target, reason } = lift;
  const sets = [...lift.warmups, ...lift.sets].slice(-MAX_SETS_PER_LIFT);
  // Extra work is saved with no target, so that it can never count as missed.
  return { exerciseId, swappedFrom, note, hurt, sets, ...(!lift.extra && { target, reason }) };
}

/** A workout with no working set leaves nothing behind. */
export function finishWorkout(
  workout: ActiveWorkout,
  now: number,
  state: Session['state'] = 'finished',
): Entry[] {
  if (totalSetsDone(workout) === 0) return [];
  const endedAt = wasForgotten(workout, now) ? workout.lastActiveAt : now;
  const lifts = workout.lifts.map(closeLift);
  return [
    {
      kind: 'session',
      body: { ...closeSession(workout, state, endedAt), type: 'strength', lifts },
    },
  ];
}
