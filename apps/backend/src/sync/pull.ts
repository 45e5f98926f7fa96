import type { PullReply } from '@plimsoll/training';
import type { Pool } from 'pg';

import { inSnapshot } from '../db/transaction';
import { headSince } from './marksRepo';
import { pageAfter } from './recordsRepo';

/** One snapshot, so that the reply's mark vouches for every record in it. */
export function pull(
  pool: Pool,
  userId: string,
  { mark, after }: { mark: string | null; after: number },
): Promise<PullReply> {
  return inSnapshot(pool, async (db) => {
    const head = await headSince(db, userId, mark);
    if (after >= head.lastSeq) return { mark: head.mark, records: [], cursor: after, more: false };

    const { records, cursor } = await pageAfter(db, userId, after);
    return { mark: head.mark, records, cursor, more: cursor < head.lastSeq };
  });
}
