import { z } from 'zod';

import { daySchema, idSchema } from './fields';

export const MAX_PAUSES = 100;

/** How the trainee has bent one program's calendar. */
export const scheduleSchema = z.strictObject({
  programId: idSchema,
  /** `from` is the day that the trainee cleared, which no other session then takes. */
  moves: z.array(z.strictObject({ sessionId: idSchema, from: daySchema, to: daySchema })).max(100),
  skipped: z.array(idSchema).max(100),
  /** `until` is the day that training resumed. A pause with none is still going on. */
  pauses: z
    .array(
      z.strictObject({
        cause: z.enum(['illness', 'travel']),
        from: daySchema,
        until: daySchema.optional(),
      }),
    )
    .max(MAX_PAUSES),
});
export type Schedule = z.infer<typeof scheduleSchema>;
export type ProgramPause = Schedule['pauses'][number];

export function untouchedSchedule(programId: string): Schedule {
  return { programId, moves: [], skipped: [], pauses: [] };
}
