import { resumed, type SetLog } from '@plimsoll/training';

import type { ActiveWorkout, SetAim } from './activeWorkout';
import { currentSet, restSecondsLeft, type CurrentSet, type Lifter } from './currentSet';
import { holdOf, secondsHeld, withoutHold } from './hold';
import { changeLift, moveOn } from './liftChanges';

/** A timed set whose countdown is still running counts the seconds held so far. */
function onTarget(
  { aim, liftIndex }: CurrentSet,
  workout: ActiveWorkout,
  now: number,
): SetLog | undefined {
  const { reps, loadKg } = aim;
  const seconds = secondsHeld(holdOf(workout, liftIndex), now) ?? aim.seconds;
  if (loadKg === undefined) return undefined;
  return seconds === undefined ? { reps, loadKg } : { reps, seconds, loadKg };
}

/** Logs the current set and starts the rest. Without values, a set that has no load yet waits. */
export function logSet(
  workout: ActiveWorkout,
  typed: SetLog | undefined,
  lifter: Lifter,
  now: number,
): ActiveWorkout {
  const current = currentSet(workout, lifter);
  const set = current && (typed ?? onTarget(current, workout, now));
  if (!set) return workout;

  const { liftIndex } = current;
  const { restSec } = current.lift.target;
  const logged = changeLift(resumed(withoutHold(workout), now), liftIndex, ({ sets }) => ({
    sets: [...sets, set],
    draft: undefined,
  }));
  const rest = { restSec, restEndsAt: now + restSec * 1000, restAfter: liftIndex };
  return moveOn({ ...logged, ...rest, liftIndex });
}

/** The set is to do again, with its numbers back in the fields. */
export function undoSet(
  workout: ActiveWorkout,
  liftIndex: number,
  setIndex: number,
): ActiveWorkout {
  const undone = workout.lifts[liftIndex]?.sets[setIndex];
  if (!undone) return workout;
  const { rpe, ...draft } = undone;
  const rewound = { ...withoutHold(workout), liftIndex, restEndsAt: null };
  return changeLift(rewound, liftIndex, ({ sets }) => ({
    sets: sets.filter((_, index) => index !== setIndex),
    draft,
  }));
}

export function toggleWarmup(
  workout: ActiveWorkout,
  liftIndex: number,
  set: SetLog,
): ActiveWorkout {
  return changeLift(workout, liftIndex, ({ warmups }) => {
    const others = warmups.filter(({ loadKg }) => loadKg !== set.loadKg);
    const ticked = others.length < warmups.length ? others : [...others, set];
    return { warmups: ticked.sort((a, b) => a.loadKg - b.loadKg) };
  });
}

/** Keeps what was typed for a set, unless that set has been logged or swapped away since. */
export function keepDraft(workout: ActiveWorkout, typedFor: CurrentSet, draft: SetAim) {
  const lift = workout.lifts[typedFor.liftIndex];
  const isStillToDo =
    lift?.exerciseId === typedFor.exercise.id && lift.sets.length + 1 === typedFor.number;
  return isStillToDo ? changeLift(workout, typedFor.liftIndex, () => ({ draft })) : workout;
}

export function addRest(workout: ActiveWorkout, seconds: number, now: number): ActiveWorkout {
  const left = restSecondsLeft(workout, now);
  if (workout.restEndsAt === null || left === 0) return workout;
  if (left + seconds <= 0) return { ...workout, restEndsAt: null };
  return {
    ...workout,
    restEndsAt: workout.restEndsAt + seconds * 1000,
    restSec: workout.restSec + seconds,
  };
}
