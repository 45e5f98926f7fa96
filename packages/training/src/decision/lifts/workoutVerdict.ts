import { exerciseById, stressNames, stressOverlap } from '../../catalog';
import type { OwnExercise } from '../../model/exercise';
import { workingSets, type LiftLog } from '../../model/liftLog';
import type { StrengthSession } from '../../model/session';
import { formatCount } from '../../units/format';
import { sum } from '../../units/numbers';
import { MAX_RPE_TO_PROGRESS, notEarned, rpeText, type Verdict } from '../verdict';
import { liftName } from '../words';
import type { Outing } from './outings';
import { leftUnfinished, missedReps, wasTakenOver } from './performance';

export const HIT_EVERY_REP = `Hit every rep at RPE ${MAX_RPE_TO_PROGRESS} or less to earn Progress.`;

const ONCE_PAIN_FREE = 'It goes up once it is free of pain.';
const FINISH_EVERY_SET = 'Finish every set to earn Progress.';

export function averageRpe(lifts: readonly LiftLog[]): number | undefined {
  const ratings = lifts.flatMap(workingSets).flatMap(({ rpe }) => rpe ?? []);
  return ratings.length > 0 ? sum(ratings) / ratings.length : undefined;
}

/** A lift that hurt, or was swapped partway, stays where it is and holds no other back. */
export function outingVerdict(
  { session, lift }: Outing,
  ownExercises: readonly OwnExercise[],
): Verdict {
  const name = namesOf([lift], ownExercises);
  if (lift.hurt) return notEarned(`${name} hurt last time`, ONCE_PAIN_FREE);
  const sore = stressOverlap(exerciseById(lift.exerciseId, ownExercises), session.hurts ?? []);
  if (sore.length > 0) return notEarned(`your ${stressNames(sore)} hurt last time`, ONCE_PAIN_FREE);

  const verdict = workoutVerdict(session, ownExercises);
  return verdict.earned && leftUnfinished(lift)
    ? notEarned(`last time you swapped ${name} partway`, FINISH_EVERY_SET)
    : verdict;
}

/** Progress is earned by the whole workout: every target rep, at an average RPE of 8 or less. */
function workoutVerdict({ lifts }: StrengthSession, ownExercises: readonly OwnExercise[]): Verdict {
  const painFree = lifts.filter(({ hurt }) => !hurt);
  const missed = namesOf(painFree.filter(missedReps), ownExercises);
  if (missed) return notEarned(`last time you fell short on ${missed}`, HIT_EVERY_REP);

  const dropped = painFree.filter((lift) => leftUnfinished(lift) && !wasTakenOver(lift, lifts));
  const unfinished = namesOf(dropped, ownExercises);
  if (unfinished) {
    return notEarned(`last time you left out sets of ${unfinished}`, FINISH_EVERY_SET);
  }

  const rpe = averageRpe(painFree);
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
