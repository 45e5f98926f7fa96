import { z } from 'zod';

/** A local calendar day, `2027-01-07`. It has no time zone, so it never shifts. */
export const daySchema = z.iso.date();
export type Day = string;

/** Milliseconds since 1970, up to the year 2200. */
export const instantSchema = z.int().min(0).max(7_258_118_400_000);

export const idSchema = z
  .string()
  .regex(/^[\w.:-]{1,100}$/, 'Use 1 to 100 letters, digits or . : _ -');

export const MAX_LOAD_KG = 1000;
export const MAX_REPS = 1000;
export const MAX_SET_SECONDS = 7200;

export const loadKgSchema = z.number().min(0).max(MAX_LOAD_KG);
export const repsSchema = z.int().min(0).max(MAX_REPS);
export const setSecondsSchema = z.int().min(0).max(MAX_SET_SECONDS);
export const rpeSchema = z.number().min(1).max(10).multipleOf(0.5);

const WHOLE_OR_HALF_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Drops the two things that PostgreSQL cannot store: NUL, and half of an emoji. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(WHOLE_OR_HALF_PAIR, (match) => (match.length === 2 ? match : ''));
}

export function textSchema(maxLength: number) {
  return z.string().overwrite(storableText).max(maxLength, `Use at most ${maxLength} characters`);
}
