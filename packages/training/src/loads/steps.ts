import type { Exercise } from '../model/exercise';
import type { Pattern, WeightUnit } from '../model/vocabulary';
import type { WeightsOwned } from '../model/weights';
import { toKg } from '../units/measures';
import { isLoaded, loadAbove, loadAtMost, SAME_LOAD_KG } from './loadable';

type BodyHalf = 'upper' | 'lower';

export const BODY_HALF: Record<Pattern, BodyHalf> = {
  push: 'upper',
  pull: 'upper',
  core: 'upper',
  squat: 'lower',
  hinge: 'lower',
  carry: 'lower',
};

const FULL_STEP: Record<WeightUnit, Record<BodyHalf, number>> = {
  kg: { upper: 2.5, lower: 5 },
  lb: { upper: 5, lower: 10 },
};

const LARGEST_JUMP = 0.1;
const CUT = 0.1;

/** The load that Progress moves to. None where every heavier one is too big a jump. */
export function stepUp(exercise: Exercise, kg: number, weights: WeightsOwned): number | undefined {
  const fullStep = toKg(FULL_STEP[weights.unit][BODY_HALF[exercise.pattern]], weights.unit);
  const largestJump = kg * LARGEST_JUMP;
  const step = exercise.resistance === 'barbell' ? fullStep : Math.min(fullStep, largestJump);

  const next = loadAbove(exercise, kg, weights);
  if (next === undefined || next - kg > Math.max(step, largestJump) + SAME_LOAD_KG) {
    return undefined;
  }
  return Math.max(next, loadAtMost(exercise, kg + step, weights));
}

/** 10% off, down to a load that can be set up. The lightest load stays as it is. */
export function stepDown(exercise: Exercise, kg: number, weights: WeightsOwned): number {
  return isLoaded(exercise) ? Math.min(loadAtMost(exercise, kg * (1 - CUT), weights), kg) : kg;
}
