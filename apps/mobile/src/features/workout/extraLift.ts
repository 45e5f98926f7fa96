import {
  lastOuting,
  prescribeLift,
  workingSets,
  type Day,
  type LiftLog,
  type LiftTarget,
  type PrescribedLift,
  type Trainee,
} from '@plimsoll/training';

const USUAL_REST_SEC = 90;

function schemeOf(lift: LiftLog): LiftTarget {
  if (lift.target) return lift.target;
  const sets = workingSets(lift);
  const { reps = 0, seconds } = sets[0] ?? {};
  return { sets: sets.length, reps, seconds, restSec: USUAL_REST_SEC };
}

/** A lift that the trainee adds comes with the sets and reps that they last did it in. */
export function extraLift(trainee: Trainee, exerciseId: string, day: Day): PrescribedLift {
  const last = lastOuting(trainee.sessions, exerciseId);
  return prescribeLift(trainee, exerciseId, day, last && schemeOf(last.lift));
}
