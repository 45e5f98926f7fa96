import { z } from 'zod';

import { daySchema, idSchema, instantSchema, textSchema } from './fields';
import { liftLogSchema, MAX_LIFTS } from './liftLog';
import { decisionSchema, plannedRefSchema } from './prescription';
import { runLogSchema } from './runLog';
import { BODY_AREAS } from './vocabulary';

export const MAX_TITLE = 100;
export const MAX_NOTES = 4000;

const commonSchema = z.strictObject({
  id: idSchema,
  /** The local day that it started on, for good. */
  day: daySchema,
  title: textSchema(MAX_TITLE),
  state: z.enum(['finished', 'abandoned']),
  startedAt: instantSchema,
  endedAt: instantSchema,
  /** Pauses are left out. */
  durationSec: z.int().min(0),
  notes: textSchema(MAX_NOTES).optional(),
  /** Where the trainee said that it hurt. */
  hurts: z.array(z.enum(BODY_AREAS)).max(BODY_AREAS.length).optional(),
  planned: plannedRefSchema.optional(),
  decision: decisionSchema.optional(),
  /** The import that brought it. */
  importId: idSchema.optional(),
});

const strengthSessionSchema = commonSchema.extend({
  type: z.literal('strength'),
  lifts: z.array(liftLogSchema).max(MAX_LIFTS),
});
export type StrengthSession = z.infer<typeof strengthSessionSchema>;

const runSessionSchema = commonSchema.extend({ type: z.literal('run'), run: runLogSchema });
export type RunSession = z.infer<typeof runSessionSchema>;

/** A workout or run that has ended. */
export const sessionSchema = z.discriminatedUnion('type', [
  strengthSessionSchema,
  runSessionSchema,
]);
export type Session = StrengthSession | RunSession;

/**
 * Every session, as one list a month, oldest first. A month's list keeps its identity until that
 * month changes, so that work done on it can be remembered.
 */
export type History = readonly (readonly Session[])[];
