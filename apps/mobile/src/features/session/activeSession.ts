import type { ActiveRun } from '../run/activeRun';
import type { ActiveWorkout } from '../workout/activeWorkout';

export type ActiveSession = ActiveWorkout | ActiveRun;
