import { z } from 'zod';

import { RECOVERY_SOURCES } from './recovery';
import { DISTANCE_UNITS, WEIGHT_UNITS } from './vocabulary';

export const settingsSchema = z.strictObject({
  weightUnit: z.enum(WEIGHT_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  voiceCues: z.boolean(),
  hapticCues: z.boolean(),
  notifications: z.boolean(),
  location: z.boolean(),
  /** The time of the training-day reminder, `07:30`, or null for none. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  connectedSources: z.array(z.enum(RECOVERY_SOURCES)).max(RECOVERY_SOURCES.length),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Units = Pick<Settings, 'weightUnit' | 'distanceUnit'>;

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  distanceUnit: 'km',
  voiceCues: true,
  hapticCues: true,
  notifications: true,
  location: true,
  reminderTime: null,
  connectedSources: [],
};
