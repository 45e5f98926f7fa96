import {
  formatCount,
  formatVolume,
  fromKg,
  isLoaded,
  MAX_LOAD_KG,
  MAX_REPS,
  MAX_SET_SECONDS,
  parseDecimal,
  toKg,
  type Exercise,
  type SetLog,
  type WeightUnit,
} from '@plimsoll/training';
import { z } from 'zod';

import type { SetAim } from './activeWorkout';

/** A set as it is typed. `amount` is its reps, or its seconds where it is timed. */
export interface SetFields {
  load: string;
  amount: string;
}

type Measured = Pick<Exercise, 'measure' | 'resistance'>;

const loadText = (kg: number | undefined, unit: WeightUnit) =>
  kg === undefined ? '' : String(fromKg(kg, unit));

export function setFieldsOf({ loadKg, reps, seconds }: SetAim, unit: WeightUnit): SetFields {
  return { load: loadText(loadKg, unit), amount: String(seconds ?? reps) };
}

function loadField(exercise: Measured, unit: WeightUnit, shownKg?: number) {
  // A load that was only shown in the other unit must not drift by being read back.
  const inKg = (weight: number) =>
    shownKg !== undefined && weight === fromKg(shownKg, unit) ? shownKg : toKg(weight, unit);
  return z
    .string()
    .transform((text) => (text.trim() === '' && !isLoaded(exercise) ? 0 : parseDecimal(text)))
    .pipe(z.number('Enter the load, such as 42.5'))
    .transform(inKg)
    .pipe(z.number().max(MAX_LOAD_KG, `Enter a load under ${formatVolume(MAX_LOAD_KG, unit)}`));
}

function amountField({ measure }: Measured) {
  const [most, noun] = measure === 'seconds' ? [MAX_SET_SECONDS, 'second'] : [MAX_REPS, 'rep'];
  return z
    .string()
    .transform(parseDecimal)
    .pipe(
      z
        .int(`Enter the ${measure} as a whole number`)
        .max(most, `Enter at most ${formatCount(most, noun)}`),
    );
}

/** Reads typed fields as a set, exactly as typed. `shownKg` is the load that they started with. */
export function setFieldsSchema(exercise: Measured, unit: WeightUnit, shownKg?: number) {
  return z
    .object({ load: loadField(exercise, unit, shownKg), amount: amountField(exercise) })
    .transform(({ load: loadKg, amount }): SetLog =>
      exercise.measure === 'seconds'
        ? { reps: 0, seconds: amount, loadKg }
        : { reps: amount, loadKg },
    );
}
