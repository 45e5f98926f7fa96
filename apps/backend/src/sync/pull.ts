import type { PullReply } from '@plimsoll/training';

import type { Db } from '../db/pool';
import { headSince } from './marksRepo';
import { pageBetween } from './recordsRepo';

export async function pull(
  db: Db,
  userId: string,
  { mark, after }: { mark: string | null; after: number },
): Promise<PullReply> {
  const head = await headSince(db, userId, mark);
  if (after >= head.lastSeq) return { mark: head.mark, records: [], cursor: after, more: false };

  // The page stops at the head, so that its mark vouches for every record in the reply. What a push
  // changes meanwhile is numbered after the head, and comes with a later pull.
  const { records, cursor } = await pageBetween(db, userId, after, head.lastSeq);
  return { mark: head.mark, records, cursor, more: cursor < head.lastSeq };
}
