import { exerciseById } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import type { Situation } from '../situation';
import { isNormal } from '../verdict';
import { outingsOf } from './outings';
import { doseDone, missedReps } from './performance';
import { outingVerdict } from './workoutVerdict';

const OUTGROWN_AT = { reps: 15, seconds: 60 };

/** The harder variation that body-weight work has moved on to, or moves on to today. */
export function harderVariation(
  exercise: Exercise,
  { trainee, stance }: Situation,
): Exercise | undefined {
  if (!exercise.harder) return undefined;
  const harder = exerciseById(exercise.harder);
  const tried = outingsOf(trainee.sessions, harder).some(({ lift }) => lift.swappedFrom);

  const last = outingsOf(trainee.sessions, exercise).find(({ session }) => isNormal(session));
  // The easier one was left so long ago that only the harder is in recent history.
  if (!last) return tried ? harder : undefined;

  const outgrown =
    !missedReps(last.lift) && doseDone(last.lift).amount >= OUTGROWN_AT[exercise.measure];
  if (!outgrown) return undefined;

  const earned = stance.kind === 'progress' && outingVerdict(last, trainee.ownExercises).earned;
  return tried || earned ? harder : undefined;
}
