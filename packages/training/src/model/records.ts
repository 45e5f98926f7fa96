import type { z } from 'zod';

import { checkInSchema } from './checkIn';
import { dayChoiceSchema } from './dayChoice';
import { ownExerciseSchema } from './exercise';
import type { Day } from './fields';
import { liftPreferenceSchema } from './liftPreference';
import { profileSchema } from './profile';
import { programSchema } from './program';
import { recoverySampleSchema } from './recovery';
import { routeSchema } from './runLog';
import { scheduleSchema } from './schedule';
import { sessionSchema } from './session';
import { settingsSchema } from './settings';
import { weightsOwnedSchema } from './weights';

/** Everything that is stored on the phone and synced, by kind. */
export const BODY_SCHEMAS = {
  profile: profileSchema,
  settings: settingsSchema,
  weights: weightsOwnedSchema,
  ownExercise: ownExerciseSchema,
  liftPreference: liftPreferenceSchema,
  program: programSchema,
  schedule: scheduleSchema,
  session: sessionSchema,
  route: routeSchema,
  checkIn: checkInSchema,
  recovery: recoverySampleSchema,
  dayChoice: dayChoiceSchema,
};

export type RecordKind = keyof typeof BODY_SCHEMAS;
export const RECORD_KINDS = Object.keys(BODY_SCHEMAS) as RecordKind[];

export type Bodies = { [K in RecordKind]: z.infer<(typeof BODY_SCHEMAS)[K]> };

/** A body together with its kind. */
export type Entry<K extends RecordKind = RecordKind> = {
  [P in K]: { kind: P; body: Bodies[P] };
}[K];

/** Where a record is filed. Kinds that belong to no day have a null `day`. It never changes. */
export interface RecordKey {
  kind: RecordKind;
  id: string;
  day: Day | null;
}

export interface SyncRecord extends RecordKey {
  version: number;
  editId: string;
  /** Null is a permanent tombstone. */
  body: Bodies[RecordKind] | null;
}

const FILING: { [K in RecordKind]: (body: Bodies[K]) => { id: string; day?: Day } } = {
  profile: () => ({ id: 'profile' }),
  settings: () => ({ id: 'settings' }),
  weights: () => ({ id: 'weights' }),
  ownExercise: ({ id }) => ({ id }),
  liftPreference: ({ exerciseId }) => ({ id: exerciseId }),
  program: ({ id }) => ({ id }),
  schedule: ({ programId }) => ({ id: programId }),
  session: ({ id, day }) => ({ id, day }),
  route: ({ sessionId, day }) => ({ id: sessionId, day }),
  checkIn: ({ date }) => ({ id: date, day: date }),
  recovery: ({ source, date }) => ({ id: `${source}:${date}`, day: date }),
  dayChoice: ({ date }) => ({ id: date, day: date }),
};

export function keyOf<K extends RecordKind>({ kind, body }: Entry<K>): RecordKey {
  const { id, day = null } = FILING[kind](body);
  return { kind, id, day };
}

export function identityOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

/** The merge rule of sync: the greater (deleted, version, editId) wins. */
export function supersedes(challenger: SyncRecord, held: SyncRecord): boolean {
  if ((challenger.body === null) !== (held.body === null)) return challenger.body === null;
  if (challenger.version !== held.version) return challenger.version > held.version;
  return challenger.editId > held.editId;
}

/** The live bodies of one kind. */
export function bodiesOf<K extends RecordKind>(
  kind: K,
  records: readonly Pick<SyncRecord, 'kind' | 'body'>[],
): Bodies[K][] {
  return records
    .filter((record) => record.kind === kind && record.body !== null)
    .map((record) => record.body as Bodies[K]);
}
