import { z } from 'zod';

import { idSchema, textSchema } from './fields';
import { programWeekSchema } from './program';
import { liftTargetSchema, type RunTarget } from './targets';
import { DECISION_KINDS } from './vocabulary';

export const decisionSchema = z.strictObject({
  kind: z.enum(DECISION_KINDS),
  /** Names the input that decided it. */
  reason: textSchema(600),
  /** What changed, a few words each: "Back squat swapped", "−1 set". */
  changes: z.array(textSchema(300)).max(40),
});
export type Decision = z.infer<typeof decisionSchema>;

/** Which session of which program a piece of training stands for. */
export const plannedRefSchema = z.strictObject({
  programId: idSchema,
  sessionId: idSchema,
  week: programWeekSchema,
  light: z.boolean(),
  /** A run that was shortened or walked for the day. Later targets pass over it. */
  cut: z.literal(true).optional(),
});
export type PlannedRef = z.infer<typeof plannedRefSchema>;

export const prescribedLiftSchema = z.strictObject({
  exerciseId: idSchema,
  swappedFrom: idSchema.optional(),
  target: liftTargetSchema,
  /** Why this lift's numbers are what they are. */
  reason: textSchema(400).optional(),
  /** What is different from last time: `+2.5 kg`. */
  change: textSchema(60).optional(),
});
export type PrescribedLift = z.infer<typeof prescribedLiftSchema>;

interface Recommendation {
  planned: PlannedRef;
  title: string;
  decision: Decision;
}

export interface StrengthPrescription extends Recommendation {
  type: 'strength';
  /** Empty when pain has ruled out every lift, which makes it a rest day. */
  lifts: PrescribedLift[];
}

export interface RunPrescription extends Recommendation {
  type: 'run';
  target: RunTarget;
  /** Rest is the better choice today, though the run can still be started. */
  restAdvised: boolean;
}

/** A planned session as it should be trained on one day. */
export type Prescription = StrengthPrescription | RunPrescription;
