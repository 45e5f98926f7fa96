import {
  clamp,
  MAX_LIFTS,
  MAX_SETS_PER_LIFT,
  type LiftTarget,
  type PrescribedLift,
} from '@plimsoll/training';

import { openLift, type ActiveLift, type ActiveWorkout } from './activeWorkout';
import { setsLeft, unfinishedFrom } from './currentSet';
import { holdOf, withoutHold } from './hold';

export function changeLift(
  workout: ActiveWorkout,
  liftIndex: number,
  change: (lift: ActiveLift) => Partial<ActiveLift>,
): ActiveWorkout {
  const lifts = workout.lifts.map((lift, index) =>
    index === liftIndex ? { ...lift, ...change(lift) } : lift,
  );
  return { ...workout, lifts };
}

/** Leaves a lift that has no sets left. When none has, there is nothing to rest for. */
export function moveOn(workout: ActiveWorkout): ActiveWorkout {
  const liftIndex = unfinishedFrom(workout, workout.liftIndex);
  return liftIndex === undefined ? { ...workout, restEndsAt: null } : { ...workout, liftIndex };
}

/** Logged sets are never dropped, so a count of 0 skips only what is left. */
export function planSets(workout: ActiveWorkout, liftIndex: number, count: number): ActiveWorkout {
  const planned = changeLift(workout, liftIndex, ({ sets }) => ({
    setCount: clamp(count, sets.length, MAX_SETS_PER_LIFT),
  }));
  const endsHold = holdOf(planned, liftIndex) && unfinishedFrom(planned, liftIndex) !== liftIndex;
  return moveOn({ ...(endsHold ? withoutHold(planned) : planned), liftIndex });
}

export function addLift(workout: ActiveWorkout, lift: PrescribedLift): ActiveWorkout {
  if (workout.lifts.length >= MAX_LIFTS) return workout;
  return moveOn({ ...workout, lifts: [...workout.lifts, { ...openLift(lift), extra: true }] });
}

/** What a replacement takes over: the sets that are left, or all of them if none is. */
export function targetLeft(lift: ActiveLift): LiftTarget {
  return { ...lift.target, sets: setsLeft(lift) || lift.target.sets };
}

/** What rules an exercise out as a replacement. */
export function swapContext({ day, hurts, lifts }: ActiveWorkout) {
  return { day, avoid: hurts, inSession: lifts.map(({ exerciseId }) => exerciseId) };
}

/** Sets that are already logged stay with the old lift. */
export function swapLift(
  workout: ActiveWorkout,
  liftIndex: number,
  to: PrescribedLift,
): ActiveWorkout {
  const old = workout.lifts[liftIndex];
  if (!old) return workout;

  const plannedId = old.swappedFrom ?? old.exerciseId;
  const replacement = {
    ...openLift(to),
    swappedFrom: plannedId === to.exerciseId ? undefined : plannedId,
    extra: old.extra,
  };
  const wasBegun = old.sets.length > 0 || old.warmups.length > 0 || old.note !== undefined;
  const kept = wasBegun ? [{ ...old, setCount: old.sets.length }] : [];
  const lifts = workout.lifts.flatMap((lift) => (lift === old ? [...kept, replacement] : [lift]));
  if (lifts.length > MAX_LIFTS) return workout;
  return { ...withoutHold(workout), lifts, liftIndex: liftIndex + kept.length };
}
