import {
  alternativesFor,
  exerciseById,
  liftName,
  prescribeLift,
  STRESS_LABELS,
  type BodyArea,
  type PrescribedLift,
  type Trainee,
} from '@plimsoll/training';

import { hurting } from '../session/openSession';
import type { ActiveLift, ActiveWorkout } from './activeWorkout';
import { setsLeft } from './currentSet';
import { changeLift, moveOn, planSets, swapContext, swapLift, targetLeft } from './liftChanges';

const MOST_OFFERED = 3;

export interface Pain {
  liftIndex: number;
  area: BodyArea;
}

export interface PainReport extends Pain {
  /** Null skips what is left of the lift. */
  to: PrescribedLift | null;
}

export function notePain(workout: ActiveWorkout, { liftIndex, area }: Pain): ActiveWorkout {
  return changeLift(hurting(workout, area), liftIndex, () => ({ hurt: true }));
}

/** What could take a lift's place and spare the area, closest first. */
export function easierOn(
  area: BodyArea,
  lift: ActiveLift,
  workout: ActiveWorkout,
  trainee: Trainee,
): PrescribedLift[] {
  const name = liftName(exerciseById(lift.exerciseId, trainee.ownExercises));
  const cause = `Replaces ${name} because of ${STRESS_LABELS[area].toLowerCase()} pain.`;
  return alternativesFor(trainee, lift.exerciseId, swapContext(hurting(workout, area)))
    .slice(0, MOST_OFFERED)
    .map(({ id }) => prescribeLift(trainee, id, workout.day, targetLeft(lift)))
    .map((offer) => ({ ...offer, reason: `${cause} ${offer.reason}` }));
}

/** The other lifts still to do that stress the area. */
export function alsoStressing(area: BodyArea, liftIndex: number, { lifts }: ActiveWorkout) {
  return lifts.filter(
    (lift, index) =>
      index !== liftIndex &&
      setsLeft(lift) > 0 &&
      exerciseById(lift.exerciseId).areasStressed.includes(area),
  );
}

function replace(workout: ActiveWorkout, liftIndex: number, to: PrescribedLift | null) {
  return to ? swapLift(workout, liftIndex, to) : planSets(workout, liftIndex, 0);
}

/** The lift that hurt goes as the trainee chose. Others that stress the area take the closest swap. */
export function stopForPain(
  workout: ActiveWorkout,
  { liftIndex, area, to }: PainReport,
  trainee: Trainee,
): ActiveWorkout {
  let spared = replace(notePain(workout, { liftIndex, area }), liftIndex, to);
  const resumeAt = spared.lifts[to ? spared.liftIndex : liftIndex];
  for (const lift of alsoStressing(area, liftIndex, workout)) {
    const [closest = null] = easierOn(area, lift, spared, trainee);
    spared = replace(spared, spared.lifts.indexOf(lift), closest);
  }
  return moveOn({ ...spared, liftIndex: spared.lifts.findIndex((lift) => lift === resumeAt) });
}
