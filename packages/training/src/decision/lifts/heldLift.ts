import { matchingDose, type Dose } from '../../loads/dose';
import { isLoaded, isSameLoad, loadAtMost } from '../../loads/loadable';
import { loadAfterFirstSet } from '../../loads/startingLoad';
import { stepUp } from '../../loads/steps';
import type { Exercise } from '../../model/exercise';
import { workingSets, type LiftLog } from '../../model/liftLog';
import type { WeightsOwned } from '../../model/weights';
import { formatLoad } from '../../units/format';
import { formatAmount, formatDose } from '../format';
import type { Situation } from '../situation';
import type { LiftStep } from './liftStep';
import { lastOuting, type Outing } from './outings';
import { amountOf, doseDone, madeAnySet, missedReps } from './performance';

/** As hard as last time. `converted` means that its numbers differ from last time's target. */
export type HeldStep = LiftStep & Dose & { converted: boolean };

export function heldLift(
  exercise: Exercise,
  last: Outing,
  planned: number,
  { trainee, stance }: Situation,
): HeldStep {
  const { weights, settings, sessions } = trainee;
  const standing = standingAfter(exercise, last.lift, weights);
  const matching = matchingDose(exercise, standing, planned, weights);
  const mayRise = !stance.capped && !missedReps(last.lift);
  const dose =
    mayRise || matching.loadKg <= standing.loadKg
      ? matching
      : { loadKg: loadAtMost(exercise, standing.loadKg, weights), amount: planned };

  const when = last === lastOuting(sessions, exercise.id) ? 'last time' : 'your last full session';
  const sameAmount = dose.amount === standing.amount;
  if (sameAmount && isSameLoad(dose.loadKg, standing.loadKg)) {
    const load = formatLoad(dose.loadKg, settings.weightUnit);
    return isSameLoad(dose.loadKg, last.lift.target?.loadKg ?? dose.loadKg)
      ? { ...dose, converted: false, reason: `Same as ${when}.` }
      : { ...dose, converted: true, reason: `Follows your own choice of ${load} from ${when}.` };
  }

  const source = missedReps(last.lift) ? 'target from' : 'from';
  const before = `${formatDose(exercise, standing, settings.weightUnit)} ${source} ${when}`;
  const reps = formatAmount(exercise, dose.amount);
  return sameAmount
    ? { ...dose, converted: true, reason: `${before}, fitted to the weights you own.` }
    : {
        ...dose,
        converted: true,
        reason: `${before}, adjusted for ${reps}.`,
        change: `was ${formatAmount(exercise, standing.amount)}`,
      };
}

/** Where an outing leaves a lift: at its target, unless the trainee made their own choice. */
function standingAfter(exercise: Exercise, lift: LiftLog, weights: WeightsOwned): Dose {
  const done = doseDone(lift);
  const [firstSet, secondSet] = workingSets(lift);
  if (!lift.target || !firstSet) return done;

  const askedKg =
    lift.target.loadKg ?? loadAfterFirstSet(exercise, firstSet, weights) ?? done.loadKg;
  const asked = { loadKg: askedKg, amount: amountOf(lift.target) };
  const onlyFoundLoad = lift.target.loadKg === undefined && !secondSet;
  if (onlyFoundLoad || !madeAnySet(lift)) return asked;
  if (!isSameLoad(done.loadKg, askedKg)) return done;

  const growsByReps = !isLoaded(exercise) || stepUp(exercise, askedKg, weights) === undefined;
  return growsByReps && !missedReps(lift) ? done : asked;
}
