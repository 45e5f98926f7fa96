import { z } from 'zod';

import { daySchema, idSchema } from '../model/fields';
import { RECORD_KINDS, type SyncRecord } from '../model/records';

/** The most that one sync request or reply carries. */
export const SYNC_PAGE_BYTES = 256 * 1024;

/** More records than fit in a page, however small they are. */
export const SYNC_PAGE_RECORDS = 2500;

export interface PushRequest {
  mark: string | null;
  records: SyncRecord[];
}

export interface PushReply {
  mark: string | null;
  rejected: { kind: string; id: string; reason: string }[];
}

export interface PullReply {
  mark: string | null;
  records: SyncRecord[];
  cursor: number;
  more: boolean;
}

/** PUT /sync. Each record is then judged alone, so that a bad one blocks no other. */
export const pushRequestSchema = z.object({
  mark: idSchema.nullable().default(null),
  records: z.array(z.unknown()).max(SYNC_PAGE_RECORDS),
});

/** A record's body is checked against the schema of its kind. */
export const recordEnvelopeSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id: idSchema,
  day: daySchema.nullable(),
  version: z
    .int()
    .min(1)
    .max(2 ** 31 - 1),
  editId: idSchema,
  body: z.unknown(),
});

/** GET /sync. A query spells "no mark yet" by leaving it out or empty, or as `null`. */
export const pullQuerySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
  mark: z.preprocess((mark) => (!mark || mark === 'null' ? null : mark), idSchema.nullable()),
});
