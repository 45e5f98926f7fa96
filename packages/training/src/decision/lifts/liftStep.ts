import { matchingDose, type Dose } from '../../loads/dose';
import { isLoaded, isSameLoad, loadAtMost } from '../../loads/loadable';
import { stepDown } from '../../loads/steps';
import type { Exercise } from '../../model/exercise';
import { formatDose } from '../format';
import type { Situation } from '../situation';
import { isNormal, type Verdict } from '../verdict';
import { firstOuting, fromRecentBest } from './firstOuting';
import { outingsOf, type Outing } from './outings';
import { doseDone, missedReps, standingAfter } from './performance';
import { progressed } from './progression';

/** A lift's next load and amount, before any easing, and the reason for them. */
export interface LiftStep {
  /** Absent where the first set will find it. */
  loadKg?: number;
  amount: number;
  reason: string;
  /** For the session's list of changes: `+2.5 kg`. */
  change?: string;
  /** Present where the day allowed Progress and there was an outing to judge. */
  verdict?: Verdict;
  /** It repeats a Conservative outing, whose load is not cut again. */
  alreadyEased?: boolean;
}

/** Last time's effort again. It is `converted` where that takes other reps or another load. */
export type HeldStep = LiftStep & Dose & { converted: boolean };

export function nextStep(exercise: Exercise, planned: number, situation: Situation): LiftStep {
  const { trainee, stance } = situation;
  const outings = outingsOf(trainee.sessions, exercise.id);
  const [lastNormal, normalBefore] = outings.filter(({ session }) => isNormal(session));
  const last = lastNormal ?? outings[0];

  const best = trainee.liftPreferences.find(
    ({ exerciseId }) => exerciseId === exercise.id,
  )?.recentBest;
  if (best && isLoaded(exercise) && best.enteredAt >= (lastNormal?.session.endedAt ?? 0)) {
    return fromRecentBest(exercise, planned, best, trainee);
  }
  if (!last) return firstOuting(exercise, planned, trainee);

  const held = repeated(exercise, last, planned, situation);
  if (!lastNormal) return { ...held, alreadyEased: last.session.decision?.kind === 'conservative' };

  if (missedReps(last.lift)) {
    if (normalBefore && missedReps(normalBefore.lift))
      return backedOff(exercise, held, last, situation);
    // With no load to pick, the first target was only a guess.
    if (!normalBefore && !isLoaded(exercise)) {
      return { ...doseDone(last.lift), reason: 'Set to what you managed the first time.' };
    }
  }
  return stance.kind === 'progress'
    ? progressed(exercise, { held, last, planned }, situation)
    : held;
}

function repeated(
  exercise: Exercise,
  last: Outing,
  planned: number,
  { trainee, stance }: Situation,
): HeldStep {
  const { weights, settings, sessions } = trainee;
  const standing = standingAfter(exercise, last.lift, weights);
  const matching = matchingDose(exercise, standing, planned, weights);
  const dose =
    stance.capped && matching.loadKg > standing.loadKg
      ? { loadKg: loadAtMost(exercise, standing.loadKg, weights), amount: planned }
      : matching;

  const when =
    last === outingsOf(sessions, exercise.id)[0] ? 'last time' : 'your last full session';
  const converted = dose.amount !== standing.amount || !isSameLoad(dose.loadKg, standing.loadKg);
  const before = formatDose(exercise, standing, settings.weightUnit);
  return {
    ...dose,
    converted,
    reason: converted ? `Worked out from ${when}: ${before}.` : `Same as ${when}.`,
  };
}

function backedOff(exercise: Exercise, held: Dose, last: Outing, { trainee }: Situation): LiftStep {
  const cause = 'You fell short twice running';
  const loadKg = stepDown(exercise, held.loadKg, trainee.weights);
  if (loadKg < held.loadKg) {
    return {
      ...held,
      loadKg,
      reason: `${cause}, so it drops 10% to build up again.`,
      change: '−10%',
    };
  }
  return {
    loadKg,
    amount: Math.min(doseDone(last.lift).amount, Math.max(held.amount - 1, 1)),
    reason: `${cause}, so it drops to what you managed.`,
    change: 'eased',
  };
}
