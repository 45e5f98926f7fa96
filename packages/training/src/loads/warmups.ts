import type { Exercise } from '../model/exercise';
import type { SetLog } from '../model/liftLog';
import type { LiftTarget } from '../model/targets';
import type { WeightsOwned } from '../model/weights';
import { toKg } from '../units/measures';
import { isLoaded, nearestLoad } from './loadable';

/** Each rung is a share of the working load, and is worth doing from `fromKg` up. */
const BARBELL_RAMP = [
  { share: 0, reps: 8, fromKg: 30 },
  { share: 0.5, reps: 5, fromKg: 70 },
  { share: 0.7, reps: 3, fromKg: 45 },
  { share: 0.85, reps: 2, fromKg: 100 },
];
const SHORT_RAMP = [{ share: 0.5, reps: 8, fromKg: 16 }];

/** Nobody hunts for the smallest plates to warm up. */
const ROUND_NUMBER = 5;

/** The sets that lead up to a compound lift's working load. Light work needs none. */
export function warmupSets(
  exercise: Exercise,
  target: LiftTarget,
  weights: WeightsOwned,
): SetLog[] {
  const { loadKg: workingKg = 0 } = target;
  if (!exercise.compound || !isLoaded(exercise) || exercise.measure === 'seconds') return [];

  const roundKg = toKg(ROUND_NUMBER, weights.unit);
  const loadAt = (share: number) =>
    nearestLoad(exercise, Math.round((workingKg * share) / roundKg) * roundKg, weights);

  return (exercise.resistance === 'barbell' ? BARBELL_RAMP : SHORT_RAMP)
    .filter(({ fromKg }) => workingKg >= fromKg)
    .map(({ share, reps }): SetLog => ({ loadKg: loadAt(share), reps, warmup: true }))
    .filter(({ loadKg }, rung, sets) => loadKg < workingKg && loadKg !== sets[rung - 1]?.loadKg);
}
