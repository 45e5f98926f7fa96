import type { Entry } from '@plimsoll/training';

import { closeSession } from '../session/openSession';
import type { ActiveWorkout } from './activeWorkout';

export function finishWorkout(workout: ActiveWorkout, now: number): Entry[] {
  const { type, lifts } = workout;
  return [{ kind: 'session', body: { ...closeSession(workout, 'finished', now), type, lifts } }];
}
