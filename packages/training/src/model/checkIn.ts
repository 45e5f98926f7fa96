import { z } from 'zod';

import { daySchema } from './fields';
import { BODY_AREAS, RESTRICTIONS } from './vocabulary';

const oneToFive = z.int().min(1).max(5);

export const checkInAnswersSchema = z
  .strictObject({
    energy: oneToFive,
    soreness: oneToFive,
    stress: oneToFive,
    pain: z.int().min(0).max(5),
    painAreas: z.array(z.enum(BODY_AREAS)).max(BODY_AREAS.length),
    restrictions: z.array(z.enum(RESTRICTIONS)).max(RESTRICTIONS.length),
  })
  .refine(({ pain, painAreas }) => pain === 0 || painAreas.length > 0, {
    path: ['painAreas'],
    error: 'Pick where it hurts',
  });
export type CheckInAnswers = z.infer<typeof checkInAnswersSchema>;

export const checkInSchema = checkInAnswersSchema.safeExtend({
  date: daySchema,
  readiness: z.int().min(0).max(100),
});
export type CheckIn = z.infer<typeof checkInSchema>;
