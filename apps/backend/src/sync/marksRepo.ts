import { randomUUID } from 'node:crypto';

import type { Db } from '../db/pool';
import { prepared } from '../db/prepared';
import { HttpError } from '../http/errors';

/** A phone that has missed more pushes than this sends everything again, as after a restore. */
const MARKS_KEPT = 500;

/** Where one user's changes have got to. */
interface Head {
  mark: string | null;
  pushNumber: number;
  lastSeq: number;
  accountBytes: number;
}

const NO_CHANGES: Head = { mark: null, pushNumber: 0, lastSeq: 0, accountBytes: 0 };

/** Refuses a phone whose mark we don't know: it has seen changes that this database has lost. */
export async function headSince(db: Db, userId: string, mark: string | null): Promise<Head> {
  const { rows } = await db.query<Head & { known: boolean }>(
    prepared(
      'headSince',
      `SELECT mark, push_number AS "pushNumber", last_seq AS "lastSeq",
              account_bytes AS "accountBytes",
              EXISTS (SELECT FROM sync_marks WHERE user_id = $1 AND mark = $2) AS known
       FROM sync_marks WHERE user_id = $1 ORDER BY push_number DESC LIMIT 1`,
    ),
    [userId, mark],
  );
  const [head] = rows;
  if (mark !== null && !head?.known) {
    throw new HttpError(409, 'unknown_mark', 'Unknown sync mark. Send every record again.');
  }
  return head ?? NO_CHANGES;
}

/** Returns the new mark. */
export async function advanceHead(
  db: Db,
  userId: string,
  head: Head,
  added: { changes: number; bytes: number },
): Promise<string> {
  const mark = randomUUID();
  const pushNumber = head.pushNumber + 1;
  const lastSeq = head.lastSeq + added.changes;
  const accountBytes = head.accountBytes + added.bytes;
  await db.query(
    prepared(
      'advanceHead',
      `WITH forgotten AS (DELETE FROM sync_marks WHERE user_id = $1 AND push_number <= $6)
       INSERT INTO sync_marks (user_id, mark, push_number, last_seq, account_bytes)
       VALUES ($1, $2, $3, $4, $5)`,
    ),
    [userId, mark, pushNumber, lastSeq, accountBytes, pushNumber - MARKS_KEPT],
  );
  return mark;
}
