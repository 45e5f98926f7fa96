import { daySchema, MAX_COACH_TEXT, SYNC_PAGE_RECORDS, textSchema } from '@plimsoll/training';
import { z } from 'zod';

import { checkRecord } from '../sync/checkRecord';

const MINUTES_AN_HOUR = 60;

/** Checks a `CoachRequest`. A record that sync would reject is left out, and blocks no reply. */
export const requestSchema = z.object({
  text: textSchema(MAX_COACH_TEXT).trim().min(1, 'Type a message'),
  id: z.uuid().optional(),
  today: daySchema.optional(),
  utcOffsetMinutes: z
    .int()
    .min(-12 * MINUTES_AN_HOUR)
    .max(14 * MINUTES_AN_HOUR)
    .default(0),
  records: z
    .array(z.unknown())
    .max(SYNC_PAGE_RECORDS)
    .default([])
    .transform((records) => records.map(checkRecord).filter((record) => 'body' in record)),
});

export type Request = z.infer<typeof requestSchema>;

export const pageQuerySchema = z.object({
  before: z.coerce.number().pipe(z.int32().min(1)).optional(),
});
