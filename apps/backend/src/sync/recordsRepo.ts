import { SYNC_PAGE_RECORDS, type RecordKey, type SyncRecord } from '@plimsoll/training';

import type { Db } from '../db/pool';
import { prepared } from '../db/prepared';
import { bytesInPage, ROOM_FOR_RECORDS } from './pageSize';

const RECORD_COLUMNS = 'kind, id, day, version, edit_id AS "editId", body';

export async function findRecords(
  db: Db,
  userId: string,
  keys: readonly RecordKey[],
): Promise<SyncRecord[]> {
  const { rows } = await db.query<SyncRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE user_id = $1 AND (kind, id) IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
    [userId, keys.map(({ kind }) => kind), keys.map(({ id }) => id)],
  );
  return rows;
}

export async function liveRecords(db: Db, userId: string): Promise<SyncRecord[]> {
  const { rows } = await db.query<SyncRecord>(
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE user_id = $1 AND body IS NOT NULL ORDER BY day, seq`,
    [userId],
  );
  return rows;
}

/** Numbers the records on from `lastSeq`. The caller holds the lock on the user. */
export async function saveRecords(
  db: Db,
  userId: string,
  records: readonly SyncRecord[],
  lastSeq: number,
): Promise<void> {
  const rows = records.map((record, index) => ({
    ...record,
    seq: lastSeq + index + 1,
    bytes: bytesInPage(record),
  }));
  await db.query(
    prepared(
      'saveRecords',
      `INSERT INTO records (user_id, kind, id, day, version, edit_id, body, seq, bytes)
       SELECT $1, * FROM jsonb_to_recordset($2) AS (
         kind text, id text, day text, version int, "editId" text, body jsonb, seq int, bytes int
       )
       ON CONFLICT (user_id, kind, id) DO UPDATE SET
         version = excluded.version, edit_id = excluded.edit_id, body = excluded.body,
         seq = excluded.seq, bytes = excluded.bytes`,
    ),
    [userId, JSON.stringify(rows)],
  );
}

/** As many of the changes after a cursor as fit in one page, and the cursor that follows them. */
export async function pageBetween(
  db: Db,
  userId: string,
  after: number,
  lastSeq: number,
): Promise<{ records: SyncRecord[]; cursor: number }> {
  const { rows } = await db.query<SyncRecord & { seq: number }>(
    prepared(
      'pageBetween',
      `SELECT ${RECORD_COLUMNS}, seq FROM (
         SELECT *, sum(bytes) OVER (ORDER BY seq) AS filled FROM records
         WHERE user_id = $1 AND seq > $2 AND seq <= $3 ORDER BY seq LIMIT $4
       ) AS upcoming
       WHERE filled <= $5 ORDER BY seq`,
    ),
    [userId, after, lastSeq, SYNC_PAGE_RECORDS, ROOM_FOR_RECORDS],
  );
  return { records: rows.map(({ seq, ...record }) => record), cursor: rows.at(-1)?.seq ?? after };
}
