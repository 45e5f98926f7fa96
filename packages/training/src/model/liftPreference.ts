import { z } from 'zod';

import { idSchema, instantSchema, loadKgSchema } from './fields';

/** What the trainee has told us about one lift. */
export const liftPreferenceSchema = z.strictObject({
  exerciseId: idSchema,
  /** A swap "for good". */
  replacedBy: idSchema.optional(),
  /** A typed recent best. It sets the load until the lift is next logged. */
  recentBest: z
    .strictObject({ loadKg: loadKgSchema, reps: z.int().min(1).max(30), enteredAt: instantSchema })
    .optional(),
});
export type LiftPreference = z.infer<typeof liftPreferenceSchema>;
