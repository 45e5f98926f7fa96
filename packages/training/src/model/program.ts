import { z } from 'zod';

import { daySchema, idSchema, textSchema } from './fields';
import { liftTargetSchema, runTargetSchema } from './targets';

export const PROGRAM_WEEKS = 8;

export const programWeekSchema = z.int().min(1).max(PROGRAM_WEEKS);

const plannedItemSchema = liftTargetSchema.extend({ exerciseId: idSchema });
export type PlannedItem = z.infer<typeof plannedItemSchema>;

const slotSchema = z.strictObject({
  /** Unique within its program. */
  id: idSchema,
  week: programWeekSchema,
  /** Its place among the week's sessions, from 0. */
  dayIndex: z.int().min(0).max(5),
  weekday: z.int().min(1).max(7),
  title: textSchema(60),
});

const plannedStrengthSchema = slotSchema.extend({
  type: z.literal('strength'),
  items: z.array(plannedItemSchema).min(1).max(20),
});
export type PlannedStrength = z.infer<typeof plannedStrengthSchema>;

const plannedRunSchema = slotSchema.extend({ type: z.literal('run'), runTarget: runTargetSchema });
export type PlannedRun = z.infer<typeof plannedRunSchema>;

export type PlannedSession = PlannedStrength | PlannedRun;

/** A program never changes once it is made. Moves, skips and pauses are in its `Schedule`. */
export const programSchema = z.strictObject({
  id: idSchema,
  startDate: daySchema,
  lightWeek: programWeekSchema,
  /** In the order that they are trained. */
  sessions: z
    .array(z.discriminatedUnion('type', [plannedStrengthSchema, plannedRunSchema]))
    .min(1)
    .max(PROGRAM_WEEKS * 6),
  /** What the plan had to give up for this trainee, and why. */
  notes: z.array(textSchema(400)).max(20),
});
export type Program = z.infer<typeof programSchema>;
