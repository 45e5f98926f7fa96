import type { ActiveWorkout } from './activeWorkout';

export type WorkoutAction = { type: 'skipRest' } | { type: 'addRest'; seconds: number };

export function applyWorkoutAction(
  workout: ActiveWorkout,
  action: WorkoutAction,
  now: number,
): ActiveWorkout {
  if (workout.restEndsAt === null || workout.restEndsAt <= now) return workout;
  if (action.type === 'skipRest') return { ...workout, restEndsAt: null };
  return { ...workout, restEndsAt: workout.restEndsAt + action.seconds * 1000 };
}
