import { z } from 'zod';

import { idSchema, textSchema } from './fields';
import { BODY_AREAS, EQUIPMENT, EXPERIENCES, GOALS, LOCATIONS } from './vocabulary';

export const SESSION_MINUTES = [20, 30, 45, 60] as const;
export const MAX_LIMITATION_NOTE = 200;

/** What the trainee tells us in onboarding. The program is generated from this alone. */
export const profileAnswersSchema = z.strictObject({
  goal: z.enum(GOALS, 'Pick a goal'),
  experience: z.enum(EXPERIENCES, 'Pick your experience'),
  location: z.enum(LOCATIONS, 'Pick where you train'),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(2, 'Pick at least 2 days')
    .max(6, 'Pick at most 6 days: you need one to rest')
    .refine((days) => new Set(days).size === days.length, 'Pick each day once'),
  sessionMinutes: z.literal(SESSION_MINUTES, 'Pick a session length'),
  limitations: z.array(z.enum(BODY_AREAS)).max(BODY_AREAS.length),
  limitationNote: textSchema(MAX_LIMITATION_NOTE),
  /** 0 means "I don't run yet". */
  weeklyRunKm: z.number().min(0).max(250),
  recent5kSec: z.int().min(720).max(5400).optional(),
  longRunMinutes: z.int().min(20).max(180).optional(),
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

/** Every program but the one named here is archived. */
export const profileSchema = profileAnswersSchema.extend({ activeProgramId: idSchema });
export type Profile = z.infer<typeof profileSchema>;
