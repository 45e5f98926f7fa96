import {
  exerciseById,
  isLoaded,
  liftLogSchema,
  parseDecimal,
  rpeSchema,
  type Exercise,
  type LiftLog,
  type SetLog,
  type Trainee,
  type WeightUnit,
} from '@plimsoll/training';
import { z } from 'zod';

import { setFieldsOf, setFieldsSchema, type SetFields } from '../../workout/setFields';

export interface TypedSet extends SetFields, Pick<Exercise, 'measure' | 'resistance'> {
  rpe: string;
  warmup: boolean;
  /** The load that the field started with. */
  shownKg: number;
}

export interface TypedLift extends Omit<LiftLog, 'sets'> {
  sets: TypedSet[];
}

export function liftFieldsOf(lift: LiftLog, trainee: Trainee, isNew: boolean): TypedLift {
  const exercise = exerciseById(lift.exerciseId, trainee.ownExercises);
  const sets = lift.sets.map((set): TypedSet => {
    const mustTypeLoad = isNew && set.loadKg === 0 && isLoaded(exercise);
    const loadKg = mustTypeLoad ? undefined : set.loadKg;
    return {
      ...setFieldsOf({ ...set, loadKg }, trainee.settings.weightUnit),
      rpe: `${set.rpe ?? ''}`,
      warmup: set.warmup ?? false,
      shownKg: set.loadKg,
      // An imported set may be timed where its exercise is counted.
      measure: set.seconds === undefined ? 'reps' : 'seconds',
      resistance: exercise.resistance,
    };
  });
  return { ...lift, sets };
}

const rpeField = z
  .string()
  .transform((text) => (text.trim() === '' ? undefined : (parseDecimal(text) ?? NaN)))
  .refine((rpe) => rpeSchema.optional().safeParse(rpe).success, 'RPE runs from 1 to 10, in halves');

/** Each set is read by its own schema, since that depends on its exercise and its first load. */
function setSchema(unit: WeightUnit) {
  return z.custom<TypedSet>().transform((typed, context): SetLog => {
    const fields = setFieldsSchema(typed, unit, typed.shownKg).and(z.object({ rpe: rpeField }));
    const { data, error } = fields.safeParse(typed);
    if (!error) return { ...data, warmup: typed.warmup || undefined };
    for (const { message, path } of error.issues)
      context.addIssue({ code: 'custom', message, path });
    return z.NEVER;
  });
}

export function liftsSchema(unit: WeightUnit) {
  const lift = liftLogSchema.extend({ sets: z.array(setSchema(unit)) });
  return z
    .array(lift)
    .refine(
      (lifts) => lifts.some(({ sets }) => sets.length > 0),
      'Add an exercise with at least one set',
    );
}
