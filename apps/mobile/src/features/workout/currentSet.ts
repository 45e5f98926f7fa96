import {
  exerciseById,
  loadAfterFirstSet,
  sum,
  type Exercise,
  type Trainee,
} from '@plimsoll/training';

import type { ActiveLift, ActiveWorkout, SetAim } from './activeWorkout';

/** What the workout needs to know of the trainee. */
export type Lifter = Pick<Trainee, 'weights' | 'ownExercises'>;

export interface ShownLift {
  liftIndex: number;
  lift: ActiveLift;
  exercise: Exercise;
}

export interface CurrentSet extends ShownLift {
  /** From 1 to the lift's `setCount`. */
  number: number;
  aim: SetAim;
}

export const setsLeft = ({ setCount, sets }: ActiveLift) => setCount - sets.length;
export const totalSetsLeft = ({ lifts }: ActiveWorkout) => sum(lifts.map(setsLeft));
export const totalSetsDone = ({ lifts }: ActiveWorkout) =>
  sum(lifts.map(({ sets }) => sets.length));

/** The first lift with sets left, looking from `start` and round again. */
export function unfinishedFrom({ lifts }: ActiveWorkout, start: number): number | undefined {
  const unfinished = lifts.flatMap((lift, index) => (setsLeft(lift) > 0 ? [index] : []));
  return unfinished.find((index) => index >= start) ?? unfinished[0];
}

/** The target, with the load of the set before. It is worked out afresh, so it follows an edit. */
export function plannedAim(lift: ActiveLift, { weights, ownExercises }: Lifter): SetAim {
  const { reps, seconds, loadKg } = lift.target;
  const last = lift.sets.at(-1);
  if (!last) return { reps, seconds, loadKg };

  const lastFindsLoad =
    loadKg === undefined && !seconds && lift.sets.slice(0, -1).every((set) => set.reps === 0);
  if (lastFindsLoad && last.loadKg > 0) {
    const exercise = exerciseById(lift.exerciseId, ownExercises);
    return { reps, loadKg: loadAfterFirstSet(exercise, last, weights) };
  }
  const amount = lift.extra ? last : lift.target;
  return { reps: amount.reps, seconds: amount.seconds, loadKg: last.loadKg };
}

export function nextAim(lift: ActiveLift, lifter: Lifter): SetAim {
  return lift.draft ?? plannedAim(lift, lifter);
}

/** The set to do next. Null once every set is logged or skipped. */
export function currentSet(workout: ActiveWorkout, lifter: Lifter): CurrentSet | null {
  const liftIndex = unfinishedFrom(workout, workout.liftIndex) ?? -1;
  const lift = workout.lifts[liftIndex];
  if (!lift) return null;
  return {
    liftIndex,
    lift,
    exercise: exerciseById(lift.exerciseId, lifter.ownExercises),
    number: lift.sets.length + 1,
    aim: nextAim(lift, lifter),
  };
}

export function secondsUntil(instant: number | null, now: number): number {
  return instant === null ? 0 : Math.max(0, Math.ceil((instant - now) / 1000));
}

export function restSecondsLeft({ restEndsAt }: ActiveWorkout, now: number): number {
  return secondsUntil(restEndsAt, now);
}
