import type { PushReply } from '@plimsoll/training';
import type { Pool } from 'pg';

import { asUser } from '../auth/asUser';
import { checkRecord } from './checkRecord';
import { advanceHead, headSince } from './marksRepo';
import { merge } from './merge';
import { findRecords, saveRecords } from './recordsRepo';

export function push(
  pool: Pool,
  userId: string,
  request: { mark: string | null; records: readonly unknown[] },
): Promise<PushReply> {
  const checked = request.records.map(checkRecord);
  const wellFormed = checked.filter((result) => 'body' in result);
  const malformed = checked.filter((result) => 'reason' in result);

  // Taking turns, changes commit in the order of their numbers, so no pull skips one.
  return asUser(pool, userId, async (db) => {
    const head = await headSince(db, userId, request.mark);

    const stored = await findRecords(db, userId, wellFormed);
    const merged = merge(stored, wellFormed, head.accountBytes);
    const rejected = [...malformed, ...merged.rejected];
    if (merged.winners.length === 0) return { mark: head.mark, rejected };

    await saveRecords(db, userId, merged.winners, head.lastSeq);
    const added = { changes: merged.winners.length, bytes: merged.addedBytes };
    return { mark: await advanceHead(db, userId, head, added), rejected };
  });
}
