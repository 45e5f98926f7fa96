import type { Dose } from '../../loads/dose';
import { isLoaded } from '../../loads/loadable';
import { stepDown } from '../../loads/steps';
import type { Exercise } from '../../model/exercise';
import { formatAmount } from '../format';
import type { Situation } from '../situation';
import { isNormal } from '../verdict';
import type { LiftStep } from './liftStep';
import type { Outing } from './outings';
import { doseDone, missedReps } from './performance';
import { outingVerdict } from './workoutVerdict';

interface Miss {
  held: Dose;
  last: Outing;
  before?: Outing;
}

/** An easier session proves nothing, unless the full load was missed even there. */
export function isTestOf({ loadKg }: Dose, { session, lift }: Outing): boolean {
  return isNormal(session) || (missedReps(lift) && doseDone(lift).loadKg >= loadKg);
}

/** The lower target that a miss calls for. After a single miss the lift is usually tried again. */
export function afterMiss(
  exercise: Exercise,
  { held, last, before }: Miss,
  { trainee, light }: Situation,
): LiftStep | undefined {
  const verdict = outingVerdict(last, trainee.ownExercises);
  const loadKg = stepDown(exercise, held.loadKg, trainee.weights);
  const canLighten = loadKg < held.loadKg;
  const lighter = { loadKg, amount: held.amount, verdict, change: '−10%' };
  const amount = Math.min(doseDone(last.lift).amount, Math.max(held.amount - 1, 1));
  const shorter = { loadKg, amount, verdict, change: `was ${formatAmount(exercise, held.amount)}` };

  if (before && missedReps(before.lift)) {
    return canLighten
      ? { ...lighter, reason: 'You fell short twice running, so it drops 10% to build up again.' }
      : { ...shorter, reason: 'You fell short twice running, so it drops to what you managed.' };
  }
  if (light && canLighten) {
    return {
      ...lighter,
      reason: 'A light week is no time to retry a miss, so it drops 10% for now.',
    };
  }
  // With no load to pick, the first target was only a guess.
  if (!before && !isLoaded(exercise)) {
    return { ...shorter, reason: 'Set to what you managed the first time.' };
  }
  return undefined;
}
