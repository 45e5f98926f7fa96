import { z } from 'zod';

import { loadKgSchema, repsSchema, setSecondsSchema } from './fields';
import { RUN_KINDS } from './vocabulary';

/** Timed work has `seconds`, and 0 reps. No `loadKg` means that the first set will find it. */
export const liftTargetSchema = z.strictObject({
  sets: z.int().min(1).max(50),
  reps: repsSchema,
  seconds: setSecondsSchema.optional(),
  loadKg: loadKgSchema.optional(),
  restSec: z.int().min(0).max(900),
});
export type LiftTarget = z.infer<typeof liftTargetSchema>;

/** A run is aimed at `distanceKm` where it has one, and otherwise at `minutes`. */
export const runTargetSchema = z.strictObject({
  kind: z.enum(RUN_KINDS),
  distanceKm: z.number().positive().max(100).optional(),
  minutes: z.int().min(1).max(600).optional(),
  /** Warm-up and cool-down share the distance that the repeats leave. */
  intervals: z
    .strictObject({
      count: z.int().min(1).max(30),
      fastM: z.int().min(50).max(5000),
      recoveryM: z.int().min(50).max(2000),
    })
    .optional(),
  /** No walking is a steady jog, and no jogging is a walk. */
  runWalk: z
    .strictObject({ jogSec: z.int().min(0).max(7200), walkSec: z.int().min(0).max(7200) })
    .optional(),
});
export type RunTarget = z.infer<typeof runTargetSchema>;
