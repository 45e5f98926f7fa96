import { z } from 'zod';

import { daySchema, idSchema } from './fields';

/** How the trainee has bent one program's calendar. */
export const scheduleSchema = z.strictObject({
  programId: idSchema,
  moves: z.array(z.strictObject({ sessionId: idSchema, to: daySchema })).max(100),
  skipped: z.array(idSchema).max(100),
  /** A pause with no `until` is still going on. */
  pauses: z
    .array(
      z.strictObject({
        cause: z.enum(['illness', 'travel']),
        from: daySchema,
        until: daySchema.optional(),
      }),
    )
    .max(100),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export function untouchedSchedule(programId: string): Schedule {
  return { programId, moves: [], skipped: [], pauses: [] };
}
