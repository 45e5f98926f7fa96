import { isPaused } from '@plimsoll/training';
import { millisecondsInHour } from 'date-fns/constants';

import type { ActiveWorkout } from './activeWorkout';

/** Nobody rests this long between two sets. */
export const FORGOTTEN_AFTER_MS = millisecondsInHour;

export function wasForgotten({ lastActiveAt }: ActiveWorkout, now: number): boolean {
  return now - lastActiveAt > FORGOTTEN_AFTER_MS;
}

/** Counts the time that a workout lay forgotten as a pause. */
export function withoutIdleTime(workout: ActiveWorkout, now: number): ActiveWorkout {
  if (isPaused(workout) || !wasForgotten(workout, now)) return workout;
  return { ...workout, pauses: [...workout.pauses, { from: workout.lastActiveAt, until: now }] };
}
