import { DAYS_OFF_TO_LOSE_FORM } from '../../calendar/timeOff';
import type { Dose } from '../../loads/dose';
import { isLoaded, loadAtMost } from '../../loads/loadable';
import type { Exercise } from '../../model/exercise';
import type { Day } from '../../model/fields';
import { daysBetween, formatDay } from '../../units/days';
import { formatAmount } from '../format';
import type { Situation } from '../situation';
import { notEarned } from '../verdict';
import { liftName } from '../words';
import type { LiftStep } from './liftStep';
import type { Outing } from './outings';
import { HIT_EVERY_REP } from './workoutVerdict';

const SHARE_KEPT = 0.8;

export function isLongAgo({ session }: Outing, day: Day): boolean {
  return daysBetween(session.day, day) > DAYS_OFF_TO_LOSE_FORM;
}

/** A lift that has not been trained for months starts again with less load, or else a shorter set. */
export function comeback(
  exercise: Exercise,
  held: Dose,
  last: Outing,
  { trainee }: Situation,
): LiftStep {
  const month = formatDay(last.session.day, 'MMMM yyyy');
  const verdict = notEarned(`${liftName(exercise)} was last trained in ${month}`, HIT_EVERY_REP);
  const restarts = `Last trained in ${month}, so it starts again`;

  const loadKg = loadAtMost(exercise, held.loadKg * SHARE_KEPT, trainee.weights);
  if (isLoaded(exercise) && loadKg < held.loadKg) {
    const reason = `${restarts} 20% lighter.`;
    return { loadKg, amount: held.amount, verdict, reason, change: '−20%', keepLoad: true };
  }
  const amount = Math.max(Math.round(held.amount * SHARE_KEPT), 1);
  const reason = `${restarts} at ${formatAmount(exercise, amount)}.`;
  return { loadKg: held.loadKg, amount, verdict, reason };
}
