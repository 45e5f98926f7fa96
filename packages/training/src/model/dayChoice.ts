import { z } from 'zod';

import { daySchema, idSchema } from './fields';
import { EQUIPMENT } from './vocabulary';

/** What the trainee asked to change for one day only. */
export const dayChoiceSchema = z.strictObject({
  date: daySchema,
  easier: z.boolean().optional(),
  minutes: z.int().min(10).max(180).optional(),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).optional(),
  swaps: z
    .array(z.strictObject({ from: idSchema, to: idSchema }))
    .max(50)
    .optional(),
});
export type DayChoice = z.infer<typeof dayChoiceSchema>;
