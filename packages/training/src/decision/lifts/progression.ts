import { harderDose, type Dose } from '../../loads/dose';
import { isLoaded, loadAbove } from '../../loads/loadable';
import type { Exercise } from '../../model/exercise';
import type { Trainee } from '../../model/trainee';
import { daysBetween } from '../../units/days';
import { formatLoad } from '../../units/format';
import { formatAmount } from '../format';
import type { Situation } from '../situation';
import { notEarned, rpeText, type Verdict } from '../verdict';
import { liftName } from '../words';
import type { HeldStep } from './heldLift';
import type { LiftStep } from './liftStep';
import type { Outing } from './outings';
import { averageRpe, HIT_EVERY_REP, outingVerdict } from './workoutVerdict';

const NEAR_LIMIT_RPE = 9;
const STALE_AFTER_DAYS = 42;

interface Standing {
  held: HeldStep;
  last: Outing;
  planned: number;
}

/** A lift's step on a day that allows Progress. */
export function progressed(
  exercise: Exercise,
  { held, last, planned }: Standing,
  situation: Situation,
): LiftStep {
  const { trainee } = situation;
  const origin = held.converted ? `${held.reason} ` : '';
  const stays = (verdict: Verdict) => ({
    ...held,
    verdict,
    reason: `${origin}No increase: ${verdict.because}.`,
  });

  const verdict = liftVerdict(exercise, last, situation);
  if (!verdict.earned) return stays(verdict);

  const harder = harderDose(exercise, held, planned, trainee.weights);
  if (!harder) return stays(toppedOut(exercise));

  const heavier = harder.loadKg > held.loadKg;
  const gain = heavier
    ? formatLoad(harder.loadKg - held.loadKg, trainee.settings.weightUnit)
    : formatAmount(exercise, harder.amount - held.amount);
  const aside = heavier || held.amount < planned ? '' : whyNoHeavier(exercise, held, trainee);
  const reason = `${origin}Up ${gain}: ${verdict.because}. ${aside}`.trim();
  return { ...harder, verdict, change: `+${gain}`, reason };
}

function liftVerdict(
  exercise: Exercise,
  { session, lift }: Outing,
  { trainee, day }: Situation,
): Verdict {
  const daysAgo = daysBetween(session.day, day);
  if (daysAgo > STALE_AFTER_DAYS) {
    const weeks = Math.floor(daysAgo / 7);
    return notEarned(
      `${liftName(exercise)} was last trained in full ${weeks} weeks ago`,
      HIT_EVERY_REP,
    );
  }

  const verdict = outingVerdict({ session, lift }, trainee.ownExercises);
  const ownRpe = averageRpe([lift]) ?? 0;
  return verdict.earned && ownRpe >= NEAR_LIMIT_RPE
    ? notEarned(`${liftName(exercise)} was near your limit, at ${rpeText(ownRpe)}`, HIT_EVERY_REP)
    : verdict;
}

function toppedOut(exercise: Exercise): Verdict {
  const name = liftName(exercise);
  return isLoaded(exercise)
    ? notEarned(`${name} has outgrown your weights`, 'Add heavier ones in Profile to go on.')
    : notEarned(
        `${name} is at the top of its range`,
        'Slow it down, or swap it for a harder exercise.',
      );
}

function whyNoHeavier(
  exercise: Exercise,
  { loadKg }: Dose,
  { weights, settings }: Trainee,
): string {
  if (!isLoaded(exercise)) return '';
  const nextKg = loadAbove(exercise, loadKg, weights);
  return nextKg === undefined
    ? 'You own nothing heavier.'
    : `The jump to ${formatLoad(nextKg, settings.weightUnit)} is still too big.`;
}
