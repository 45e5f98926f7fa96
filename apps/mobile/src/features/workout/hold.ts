import { resumed } from '@plimsoll/training';

import type { ActiveWorkout, Hold } from './activeWorkout';

/** Time to put the phone down and get into position. */
const LEAD_IN_MS = 5000;

export function startHold(workout: ActiveWorkout, seconds: number, now: number): ActiveWorkout {
  const from = now + LEAD_IN_MS;
  const hold = { liftIndex: workout.liftIndex, from, until: from + seconds * 1000 };
  return { ...resumed(workout, now), hold, restEndsAt: null };
}

export function withoutHold(workout: ActiveWorkout): ActiveWorkout {
  return workout.hold ? { ...workout, hold: undefined } : workout;
}

export function holdOf({ hold }: ActiveWorkout, liftIndex: number): Hold | undefined {
  return hold?.liftIndex === liftIndex ? hold : undefined;
}

/** Undefined unless the countdown is running. */
export function secondsHeld(hold: Hold | undefined, now: number): number | undefined {
  if (!hold || now <= hold.from || now >= hold.until) return undefined;
  return Math.floor((now - hold.from) / 1000);
}
