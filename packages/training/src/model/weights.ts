import { z } from 'zod';

import { WEIGHT_UNITS, type WeightUnit } from './vocabulary';

export const MAX_PLATE_PAIRS = 12;

const NOT_A_WEIGHT = 'Enter a weight from 0.25 to 250';

export const weightSchema = z.number(NOT_A_WEIGHT).min(0.25, NOT_A_WEIGHT).max(250, NOT_A_WEIGHT);

const pairsSchema = z
  .int()
  .min(1)
  .max(MAX_PLATE_PAIRS, `List at most ${MAX_PLATE_PAIRS} pairs of one plate`);

const rackSchema = (most: number) =>
  z
    .array(weightSchema)
    .min(1, 'Keep at least one weight')
    .max(most, `List at most ${most} weights`);

/** The weights that the trainee can reach, in the unit that is stamped on them. */
export const weightsOwnedSchema = z.strictObject({
  unit: z.enum(WEIGHT_UNITS),
  bar: weightSchema,
  plates: z
    .array(z.strictObject({ weight: weightSchema, pairs: pairsSchema }))
    .max(16, 'List at most 16 sizes of plate'),
  dumbbells: rackSchema(80),
  kettlebells: rackSchema(40),
  /** The step between two pins of a machine or cable stack. */
  stackStep: weightSchema,
});
export type WeightsOwned = z.infer<typeof weightsOwnedSchema>;

export const DEFAULT_WEIGHTS: Record<WeightUnit, WeightsOwned> = {
  kg: {
    unit: 'kg',
    bar: 20,
    plates: [
      { weight: 20, pairs: 8 },
      { weight: 10, pairs: 2 },
      { weight: 5, pairs: 2 },
      { weight: 2.5, pairs: 2 },
      { weight: 1.25, pairs: 2 },
    ],
    dumbbells: [
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30, 32, 34, 36, 38, 40, 42,
      44, 46, 48, 50,
    ],
    kettlebells: [8, 12, 16, 20, 24, 28, 32],
    stackStep: 2.5,
  },
  lb: {
    unit: 'lb',
    bar: 45,
    plates: [
      { weight: 45, pairs: 8 },
      { weight: 25, pairs: 2 },
      { weight: 10, pairs: 2 },
      { weight: 5, pairs: 2 },
      { weight: 2.5, pairs: 2 },
    ],
    dumbbells: [
      3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95, 100,
    ],
    kettlebells: [15, 25, 35, 45, 55, 70],
    stackStep: 5,
  },
};
