import type { Exercise } from '../model/exercise';
import type { SetLog } from '../model/liftLog';
import type { WeightsOwned } from '../model/weights';
import { isBelowLightest, isLoaded, loadAtMost } from './loadable';
import { estimatedOneRepMax } from './oneRepMax';
import { BODY_HALF } from './steps';

const STARTING_SHARE_OF_MAX = 0.75;

/** 75% of a max is a 10-rep limit, so this leaves two reps in hand. */
export const MAX_STARTING_REPS = 8;

/** What is about as easy as the empty bar, in kilograms. */
const BEGINNER_KG = {
  dumbbell: { lower: 6, upper: 4, accessory: 2.5 },
  stack: { lower: 25, upper: 15, accessory: 7.5 },
};

/** The empty bar, body weight, the lightest kettlebell, or a light dumbbell or pin. */
export function beginnerLoad(exercise: Exercise, weights: WeightsOwned): number {
  const { resistance, compound, pattern } = exercise;
  if (resistance !== 'dumbbell' && resistance !== 'stack') return loadAtMost(exercise, 0, weights);
  const kg = BEGINNER_KG[resistance][compound ? BODY_HALF[pattern] : 'accessory'];
  return loadAtMost(exercise, kg, weights);
}

/**
 * The load for the sets that follow a new lift's first working set: 75% of the max that it shows.
 * A miss shows none, so the next set has to find it.
 */
export function loadAfterFirstSet(
  exercise: Exercise,
  set: Pick<SetLog, 'loadKg' | 'reps'>,
  weights: WeightsOwned,
): number | undefined {
  if (isBelowLightest(exercise, set.loadKg, weights)) return set.loadKg;
  if (!isLoaded(exercise) || exercise.measure === 'seconds') {
    return loadAtMost(exercise, set.loadKg, weights);
  }
  if (set.reps === 0) return undefined;
  const oneRepMax = estimatedOneRepMax(set.loadKg, set.reps);
  return loadAtMost(exercise, oneRepMax * STARTING_SHARE_OF_MAX, weights);
}
