import { z } from 'zod';

import { daySchema, idSchema, instantSchema, rpeSchema } from './fields';
import { runTargetSchema } from './targets';
import { RUN_KINDS, type RunKind } from './vocabulary';

export const MAX_RUN_KM = 500;
export const RECORD_DISTANCES_KM = [1, 5, 10] as const;
export type RecordDistanceKm = (typeof RECORD_DISTANCES_KM)[number];

const splitSecondsSchema = z.array(z.number().min(0)).max(MAX_RUN_KM);

export const runLogSchema = z.strictObject({
  mode: z.enum(['outdoor', 'treadmill']),
  kind: z.enum(RUN_KINDS),
  distanceKm: z.number().min(0).max(MAX_RUN_KM),
  /** Nothing measured the run, and the trainee has yet to be asked how far it was. */
  awaitsDistance: z.literal(true).optional(),
  rpe: rpeSchema.optional(),
  target: runTargetSchema.optional(),
  hasRoute: z.boolean(),
  /** How long GPS was silent, which leaves the distance short. */
  gapSec: z.int().positive().optional(),
  /** How long the run had paused itself, which the runner can take back. */
  autoPausedSec: z.int().positive().optional(),
  /** Taken from the full GPS track. Absent where the distance was typed or corrected. */
  measured: z
    .strictObject({
      /** Seconds for each whole kilometre, and for each whole mile. */
      splits: z.strictObject({ km: splitSecondsSchema, mi: splitSecondsSchema }),
      bestEfforts: z
        .array(
          z.strictObject({
            distanceKm: z.literal(RECORD_DISTANCES_KM),
            seconds: z.number().positive(),
          }),
        )
        .max(RECORD_DISTANCES_KM.length),
    })
    .optional(),
});
export type RunLog = z.infer<typeof runLogSchema>;
export type RunMeasures = NonNullable<RunLog['measured']>;
export type BestEffort = RunMeasures['bestEfforts'][number];

const USUAL_RPE: Record<RunKind, number> = { easy: 3, long: 4, interval: 7 };

/** The effort that the trainee gave, or else the usual one for the kind of run. */
export function runRpe({ rpe, kind }: RunLog): number {
  return rpe ?? USUAL_RPE[kind];
}

/** Few enough that a route fits in one sync page. */
export const MAX_ROUTE_POINTS = 3000;

const routePointSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  t: instantSchema,
});
export type RoutePoint = z.infer<typeof routePointSchema>;

export const routeSchema = z.strictObject({
  sessionId: idSchema,
  day: daySchema,
  /** There is a pause between one stretch and the next. */
  stretches: z
    .array(z.array(routePointSchema))
    .max(MAX_ROUTE_POINTS)
    .refine(
      (stretches) => stretches.flat().length <= MAX_ROUTE_POINTS,
      `A route has at most ${MAX_ROUTE_POINTS} points`,
    ),
});
export type Route = z.infer<typeof routeSchema>;
