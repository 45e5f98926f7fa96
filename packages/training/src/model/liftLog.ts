import { z } from 'zod';

import { loadKgSchema, repsSchema, rpeSchema, setSecondsSchema, textSchema } from './fields';
import { prescribedLiftSchema } from './prescription';

export const MAX_LIFTS = 40;
export const MAX_SETS_PER_LIFT = 50;
export const MAX_LIFT_NOTE = 500;

/** A timed set has `seconds`, and 0 reps. Otherwise 0 reps is a missed attempt. */
export const setLogSchema = z.strictObject({
  reps: repsSchema,
  seconds: setSecondsSchema.optional(),
  loadKg: loadKgSchema,
  rpe: rpeSchema.optional(),
  /** Warm-up sets count toward nothing. */
  warmup: z.literal(true).optional(),
});
export type SetLog = z.infer<typeof setLogSchema>;

/** One exercise of a session. Imported work has no target, and a skipped lift has no sets. */
export const liftLogSchema = prescribedLiftSchema.partial({ target: true }).extend({
  sets: z.array(setLogSchema).max(MAX_SETS_PER_LIFT),
  note: textSchema(MAX_LIFT_NOTE).optional(),
  /** It was stopped for pain. */
  hurt: z.literal(true).optional(),
});
export type LiftLog = z.infer<typeof liftLogSchema>;

export function workingSets(lift: Pick<LiftLog, 'sets'>): SetLog[] {
  return lift.sets.filter((set) => !set.warmup);
}
