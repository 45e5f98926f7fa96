import type { Dose } from '../loads/dose';
import type { Exercise } from '../model/exercise';
import type { LiftTarget, RunTarget } from '../model/targets';
import type { DistanceUnit, WeightUnit } from '../model/vocabulary';
import { burstsName, MIN_RUN_MINUTES } from '../program';
import { formatCount, formatDistance, formatLoad, formatNumber } from '../units/format';

const KM_THAT_FILL_THE_SHORTEST_RUN = 1.9;
const TOLD_IN_MINUTES_FROM_SEC = 120;

/** `8 reps` or `30 s` */
export function formatAmount({ measure }: Pick<Exercise, 'measure'>, amount: number): string {
  return measure === 'seconds' ? `${amount} s` : formatCount(amount, 'rep');
}

/** `60 kg × 8` or `20 kg × 30 s` */
export function formatDose(
  { measure }: Exercise,
  { loadKg, amount }: Dose,
  unit: WeightUnit,
): string {
  return `${formatLoad(loadKg, unit)} × ${amount}${measure === 'seconds' ? ' s' : ''}`;
}

/** `3 × 8`, `3 × 30 s` or `2 × 10 a side` */
export function formatScheme(
  { perSide }: Pick<Exercise, 'perSide'>,
  { sets, reps, seconds }: LiftTarget,
): string {
  return `${sets} × ${seconds === undefined ? reps : `${seconds} s`}${perSide ? ' a side' : ''}`;
}

/** `3 × 8 · 60 kg`, or only `3 × 8` where there is no load. */
export function formatLiftTarget(
  exercise: Pick<Exercise, 'perSide'>,
  target: LiftTarget,
  unit: WeightUnit,
): string {
  const scheme = formatScheme(exercise, target);
  return target.loadKg ? `${scheme} · ${formatLoad(target.loadKg, unit)}` : scheme;
}

/** `5.5 km` or `25 min` */
export function formatRunSize({ distanceKm, minutes = 0 }: RunTarget, unit: DistanceUnit): string {
  return distanceKm === undefined ? `${minutes} min` : formatDistance(distanceKm, unit);
}

/** `90 s` or `3 min` */
export function formatSpell(seconds: number): string {
  return seconds < TOLD_IN_MINUTES_FROM_SEC
    ? `${seconds} s`
    : `${formatNumber(seconds / 60, 1)} min`;
}

/** `5.5 km at a talking pace`, `6 km with 4 × 400 m fast` or `25 min: jog 60 s, walk 90 s` */
export function formatRunTarget(target: RunTarget, unit: DistanceUnit): string {
  const { intervals, runWalk, minutes, distanceKm = Infinity } = target;
  const size = formatRunSize(target, unit);
  if (intervals) {
    const effort = target.kind === 'interval' ? 'fast' : burstsName(intervals.fastM);
    return `${size} with ${intervals.count} × ${intervals.fastM} m ${effort}`;
  }
  if (minutes === MIN_RUN_MINUTES && distanceKm < KM_THAT_FILL_THE_SHORTEST_RUN) {
    return `${size} at a talking pace, then walk to ${minutes} min`;
  }
  if (!runWalk || runWalk.walkSec === 0) return `${size} at a talking pace`;
  if (runWalk.jogSec === 0) return `${size} brisk walk`;
  return `${size}: jog ${formatSpell(runWalk.jogSec)}, walk ${formatSpell(runWalk.walkSec)}`;
}
