import { estimatedOneRepMax } from '../../loads/oneRepMax';
import { daysBetween } from '../../units/days';
import { isNormal } from '../verdict';
import type { Outing } from './outings';
import { doseDone } from './performance';
import { averageRpe } from './workoutVerdict';

const HARD_RPE = 8;
const DAYS_A_PLANNED_LOAD_STANDS = 28;

function maxShownBy({ lift }: Outing): number {
  const { loadKg, amount } = doseDone(lift);
  return estimatedOneRepMax(loadKg, amount);
}

/** Easy extra work below a recent planned load is practice, and no sign of lost strength. */
export function withoutLightExtras(outings: readonly Outing[]): readonly Outing[] {
  const planned = outings.find(({ session, lift }) => lift.target && isNormal(session));
  if (!planned) return outings;

  const isLightExtra = (outing: Outing) =>
    !outing.lift.target &&
    daysBetween(planned.session.day, outing.session.day) <= DAYS_A_PLANNED_LOAD_STANDS &&
    (averageRpe([outing.lift]) ?? 0) < HARD_RPE &&
    maxShownBy(outing) < maxShownBy(planned);
  return outings.filter((outing) => !isLightExtra(outing));
}
