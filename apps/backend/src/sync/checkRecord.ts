import {
  BODY_SCHEMAS,
  keyOf,
  recordEnvelopeSchema,
  type Entry,
  type PushReply,
  type SyncRecord,
} from '@plimsoll/training';
import { z } from 'zod';

import { firstProblem } from '../http/input';
import { bytesInPage, ROOM_FOR_RECORDS } from './pageSize';

export type Rejection = PushReply['rejected'][number];

/** Whatever a malformed record gives to name it by. */
const nameSchema = z
  .object({ kind: z.string().catch(''), id: z.string().catch('') })
  .catch({ kind: '', id: '' });

export function checkRecord(input: unknown): SyncRecord | Rejection {
  const reject = (reason: string) => ({ ...nameSchema.parse(input), reason });

  const envelope = recordEnvelopeSchema.safeParse(input);
  if (!envelope.success) return reject(firstProblem(envelope.error));
  if (envelope.data.body === null) return { ...envelope.data, body: null };

  const body = BODY_SCHEMAS[envelope.data.kind].safeParse(envelope.data.body);
  if (!body.success) return reject(firstProblem(body.error));

  const record = { ...envelope.data, body: body.data };
  const key = keyOf(record as Entry);
  if (record.id !== key.id) return reject('Its id does not match its body');
  if (record.day !== key.day) return reject('Its day does not match its body');
  if (bytesInPage(record) > ROOM_FOR_RECORDS) return reject('It is too large for a sync page');
  return record;
}
