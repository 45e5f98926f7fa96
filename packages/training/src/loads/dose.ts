import type { Exercise } from '../model/exercise';
import type { WeightsOwned } from '../model/weights';
import { clamp } from '../units/numbers';
import { isLoaded, loadAbove, loadAtMost, nearestLoad } from './loadable';
import { estimatedOneRepMax, loadForReps, repsForLoad } from './oneRepMax';
import { stepUp } from './steps';

/** How hard one set is: a load, and an amount in the exercise's measure, reps or seconds. */
export interface Dose {
  loadKg: number;
  amount: number;
}

const ONE_MORE = { reps: 1, seconds: 5 };
const FEWEST_REPS = 3;
const LONGEST_SET = { reps: 20, seconds: 60 };

/** Last time's effort, at the amount that the plan now asks for and a load that can be set up. */
export function matchingDose(
  exercise: Exercise,
  last: Dose,
  planned: number,
  weights: WeightsOwned,
): Dose {
  if (!isLoaded(exercise) || last.loadKg === 0) return last;
  if (exercise.measure === 'seconds') {
    return { ...last, loadKg: loadAtMost(exercise, last.loadKg, weights) };
  }

  const oneRepMax = estimatedOneRepMax(last.loadKg, last.amount);
  const idealKg = loadForReps(oneRepMax, planned);
  const loadKg = loadAtMost(exercise, idealKg, weights);
  const reps = repsForLoad(oneRepMax, loadKg);
  // The trainee found something lighter than all that they list, which would be too heavy.
  if (loadKg > last.loadKg && reps < Math.min(planned, FEWEST_REPS)) return last;

  const repsMakeUpTheGap = reps < planned || stepUp(exercise, loadKg, weights) === undefined;
  if (repsMakeUpTheGap) return { loadKg, amount: clamp(reps, 1, LONGEST_SET.reps) };
  if (last.amount === planned) return { loadKg, amount: planned };
  // Always rounding down would wear the load away as heavy and light days alternate.
  return { loadKg: nearestLoad(exercise, idealKg, weights), amount: planned };
}

/** One step harder: more load where the jump is small enough, else a longer set. */
export function harderDose(
  exercise: Exercise,
  dose: Dose,
  planned: number,
  weights: WeightsOwned,
): Dose | undefined {
  const { measure } = exercise;
  const stepped = dose.amount >= planned ? stepUp(exercise, dose.loadKg, weights) : undefined;
  if (stepped !== undefined) return { ...dose, loadKg: stepped };

  const longer = {
    ...dose,
    amount: Math.min(dose.amount + ONE_MORE[measure], LONGEST_SET[measure]),
  };
  const atLongest = dose.amount >= LONGEST_SET[measure];
  const nextKg = loadAbove(exercise, dose.loadKg, weights);
  if (nextKg === undefined) return atLongest ? undefined : longer;

  const withinReach =
    measure === 'reps' &&
    repsForLoad(estimatedOneRepMax(longer.loadKg, longer.amount), nextKg) >= planned;
  return withinReach || atLongest ? { loadKg: nextKg, amount: planned } : longer;
}
