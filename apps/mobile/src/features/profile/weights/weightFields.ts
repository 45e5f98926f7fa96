import { parseDecimal, weightSchema } from '@plimsoll/training';
import { z } from 'zod';

import { rangeOf } from './weightChanges';

const typedWeight = z.string().transform(parseDecimal).pipe(weightSchema);

export const oneWeightSchema = z.object({ weight: typedWeight }).transform(({ weight }) => weight);

export const rangeSchema = z
  .object({ lightest: typedWeight, heaviest: typedWeight, step: typedWeight })
  .refine(({ lightest, heaviest }) => heaviest >= lightest, {
    path: ['heaviest'],
    error: 'This is under the lightest',
  })
  .transform(({ lightest, heaviest, step }) => rangeOf(lightest, heaviest, step));
