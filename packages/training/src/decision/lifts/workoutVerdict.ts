import { exerciseById } from '../../catalog';
import type { OwnExercise } from '../../model/exercise';
import { workingSets, type LiftLog } from '../../model/liftLog';
import type { StrengthSession } from '../../model/session';
import { formatCount } from '../../units/format';
import { sum } from '../../units/numbers';
import { MAX_RPE_TO_PROGRESS, notEarned, rpeText, type Verdict } from '../verdict';
import { liftName } from '../words';
import { leftUnfinished, missedReps } from './performance';

export const HIT_EVERY_REP = `Hit every rep at RPE ${MAX_RPE_TO_PROGRESS} or less to earn Progress.`;

export function averageRpe(lifts: readonly LiftLog[]): number | undefined {
  const ratings = lifts.flatMap(workingSets).flatMap(({ rpe }) => rpe ?? []);
  return ratings.length > 0 ? sum(ratings) / ratings.length : undefined;
}

/** Progress is earned by the whole workout: every target rep, at an average RPE of 8 or less. */
export function workoutVerdict(
  { lifts }: StrengthSession,
  ownExercises: readonly OwnExercise[],
): Verdict {
  const missed = namesOf(lifts.filter(missedReps), ownExercises);
  if (missed) return notEarned(`last time you fell short on ${missed}`, HIT_EVERY_REP);

  const unfinished = namesOf(lifts.filter(leftUnfinished), ownExercises);
  if (unfinished) {
    return notEarned(
      `last time you left out sets of ${unfinished}`,
      'Finish every set to earn Progress.',
    );
  }

  const rpe = averageRpe(lifts);
  if (rpe === undefined) {
    return notEarned('last time has no effort ratings', 'Rate your sets to earn Progress.');
  }
  if (rpe > MAX_RPE_TO_PROGRESS) {
    return notEarned(`last time averaged ${rpeText(rpe)}`, HIT_EVERY_REP);
  }
  return { earned: true, because: `last time you hit every rep at ${rpeText(rpe)}` };
}

/** `back squat and 2 other lifts` */
function namesOf([first, ...others]: LiftLog[], ownExercises: readonly OwnExercise[]): string {
  if (!first) return '';
  const name = liftName(exerciseById(first.exerciseId, ownExercises));
  return others.length > 0 ? `${name} and ${formatCount(others.length, 'other lift')}` : name;
}
