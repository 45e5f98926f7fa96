import type { Cheer, CheerRequest } from '@plimsoll/training';

import type { Db } from '../db/pool';

/** False unless the session is in this user's feed. A second cheer changes nothing. */
export async function addCheer(
  db: Db,
  userId: string,
  { partnershipId, sessionId }: CheerRequest,
  now: Date,
): Promise<boolean> {
  // The lock keeps the partnership from being deleted before the cheer is in.
  const { rowCount } = await db.query(
    `SELECT FROM partners
     JOIN partnerships ON partnerships.id = partnership_id
     JOIN shared_sessions ON owner_id = partner_id
     WHERE user_id = $1 AND partnership_id = $2 AND session_id = $3
     FOR KEY SHARE OF partnerships`,
    [userId, partnershipId, sessionId],
  );
  if (rowCount === 0) return false;

  await db.query(
    `INSERT INTO cheers (from_user, partnership_id, session_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, partnershipId, sessionId, now],
  );
  return true;
}

/** Those sent and those received. */
export async function allCheersOf(db: Db, userId: string): Promise<Cheer[]> {
  const { rows } = await db.query<Omit<Cheer, 'createdAt'> & { createdAt: Date }>(
    `SELECT cheers.id, from_user AS "fromUser",
            CASE from_user WHEN user_a THEN user_b ELSE user_a END AS "toUser",
            session_id AS "sessionId", created_at AS "createdAt"
     FROM cheers JOIN partnerships ON partnerships.id = partnership_id
     WHERE $1 IN (user_a, user_b) ORDER BY created_at`,
    [userId],
  );
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
