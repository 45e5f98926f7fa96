import type { Exercise, Resistance } from '../model/exercise';
import { MAX_LOAD_KG } from '../model/fields';
import type { WeightsOwned } from '../model/weights';
import { remembered } from '../units/lists';
import { toKg } from '../units/measures';
import { barLoadings } from './plates';

/** 102.06 kg from a file and 225 lb on the bar are one load. */
export const SAME_LOAD_KG = 0.02;

type Resisted = Pick<Exercise, 'resistance'>;

/** Body-weight and band work has no weight to choose. */
export function isLoaded({ resistance }: Resisted): boolean {
  return resistance !== 'bodyweight' && resistance !== 'band';
}

export function isSameLoad(aKg: number, bKg: number): boolean {
  return Math.abs(aKg - bKg) <= SAME_LOAD_KG;
}

const loadsByResistance = remembered((weights: WeightsOwned): Record<Resistance, number[]> => {
  const inKg = (owned: number[]) =>
    owned.map((weight) => toKg(weight, weights.unit)).sort((a, b) => a - b);
  const pins = Math.floor(MAX_LOAD_KG / toKg(weights.stackStep, weights.unit));
  return {
    barbell: inKg([...barLoadings(weights).keys()]),
    dumbbell: inKg(weights.dumbbells),
    kettlebell: inKg(weights.kettlebells),
    stack: inKg(Array.from({ length: pins }, (_, pin) => (pin + 1) * weights.stackStep)),
    band: [],
    bodyweight: [],
  };
});

/** Every load in kilograms that the trainee can set up for an exercise, lightest first. */
export function loadableWeights(exercise: Resisted, weights: WeightsOwned): readonly number[] {
  return loadsByResistance(weights)[exercise.resistance];
}

/** The heaviest load that is no heavier than `kg`, or else the lightest that there is. */
export function loadAtMost(exercise: Resisted, kg: number, weights: WeightsOwned): number {
  const loads = loadableWeights(exercise, weights);
  const firstHeavier = loads.findIndex((load) => load > kg + SAME_LOAD_KG);
  return (firstHeavier === -1 ? loads.at(-1) : loads[Math.max(firstHeavier - 1, 0)]) ?? kg;
}

/** A lunge with empty hands, or a bar lighter than the one listed. */
export function isBelowLightest(exercise: Resisted, kg: number, weights: WeightsOwned): boolean {
  return kg + SAME_LOAD_KG < loadAtMost(exercise, 0, weights);
}

/** The lightest load that is heavier than `kg`, if the trainee has one. */
export function loadAbove(
  exercise: Resisted,
  kg: number,
  weights: WeightsOwned,
): number | undefined {
  return loadableWeights(exercise, weights).find((load) => load > kg + SAME_LOAD_KG);
}

export function nearestLoad(exercise: Resisted, kg: number, weights: WeightsOwned): number {
  const lighter = loadAtMost(exercise, kg, weights);
  const heavier = loadAbove(exercise, kg, weights) ?? lighter;
  return heavier - kg < kg - lighter ? heavier : lighter;
}
