import { z } from 'zod';

import { idSchema, textSchema } from './fields';
import { PATTERNS, type Equipment, type Stress } from './vocabulary';

/** What supplies the resistance. Dumbbell loads are per hand. A stack is a machine or a cable. */
export const RESISTANCES = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'stack',
  'band',
  'bodyweight',
] as const;
export type Resistance = (typeof RESISTANCES)[number];

export const ownExerciseSchema = z.strictObject({
  id: idSchema,
  name: textSchema(100).trim().min(1, 'Give it a name'),
  pattern: z.enum(PATTERNS),
  resistance: z.enum(RESISTANCES),
  measure: z.enum(['reps', 'seconds']),
  /** The reps or seconds are for each side. */
  perSide: z.boolean(),
  /** The import that made it, so that undoing the import can take it away. */
  importId: idSchema.optional(),
  /** It is offered no more. The record stays, since a workout on any phone may name it. */
  deleted: z.literal(true).optional(),
});
export type OwnExercise = z.infer<typeof ownExerciseSchema>;

const ASSISTED = 'assisted:';

/**
 * An assisted lift's weight is help, so more of it is easier. The mark is in the exercise's id
 * because records are worked out from sessions alone.
 */
export const assistedId = (id: string) => ASSISTED + id;
export const isAssisted = (exerciseId: string) => exerciseId.startsWith(ASSISTED);
export const soundsAssisted = (name: string) => /assist|asistid|unterst[uü]tz/i.test(name);

export type Muscle =
  | 'chest'
  | 'shoulders'
  | 'triceps'
  | 'biceps'
  | 'forearms'
  | 'upperBack'
  | 'lats'
  | 'lowerBack'
  | 'abs'
  | 'obliques'
  | 'glutes'
  | 'quads'
  | 'hamstrings'
  | 'calves';

export interface Exercise extends Omit<OwnExercise, 'importId' | 'deleted'> {
  /** All of these are needed. */
  equipment: readonly Equipment[];
  areasStressed: readonly Stress[];
  /** A multi-joint lift. Holds, carries, core and single-joint work are not. */
  compound: boolean;
  muscles: readonly Muscle[];
  setup: string;
  cues: readonly string[];
  mistakes: readonly string[];
  /** Exercise ids, closest first. */
  alternatives: readonly string[];
  /** The variation that unloaded work moves on to. */
  harder?: string;
}
