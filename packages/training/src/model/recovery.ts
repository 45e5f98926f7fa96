import { z } from 'zod';

import { daySchema } from './fields';

export const RECOVERY_SOURCES = ['healthStore', 'ring'] as const;
export type RecoverySource = (typeof RECOVERY_SOURCES)[number];

export const recoverySampleSchema = z.strictObject({
  source: z.enum(RECOVERY_SOURCES),
  date: daySchema,
  sleepHours: z.number().min(0).max(24).optional(),
  restingHr: z.number().min(20).max(250).optional(),
  hrv: z.number().min(0).max(500).optional(),
  readinessScore: z.int().min(0).max(100).optional(),
  steps: z.int().min(0).max(500_000).optional(),
});
export type RecoverySample = z.infer<typeof recoverySampleSchema>;
