import type { Session } from '@plimsoll/training';

import type { Db } from '../db/pool';

/** The feed runs from the greatest position down. The key parts sessions that began together. */
export interface Position {
  startedAt: number;
  key: string;
}

export interface FeedRow {
  key: string;
  body: Session;
  /** Null for the reader's own session. */
  partnership_id: string | null;
  partner_name: string | null;
  /** Whether the reader has cheered a partner's session. */
  cheered: boolean;
  /** Who has cheered the reader's own. */
  cheered_by: (string | null)[];
}

// Each partner's newest come straight off an index, however long their history is.
const PARTNERS_SESSIONS = `
  SELECT started_at, key, body, partnership_id, partner_name,
         EXISTS (
           SELECT FROM cheers
           WHERE cheers.partnership_id = partners.partnership_id
             AND from_user = $1 AND cheers.session_id = newest.session_id
         ) AS cheered,
         '{}'::text[] AS cheered_by
  FROM partners
  JOIN users ON users.id = partner_id
  CROSS JOIN LATERAL (
    SELECT * FROM shared_sessions, LATERAL (SELECT partnership_id || ':' || session_id AS key) AS k
    WHERE owner_id = partner_id AND (started_at, key) < ($2, $3)
    ORDER BY started_at DESC, session_id DESC LIMIT $4
  ) AS newest
  WHERE user_id = $1`;

// Its LIMIT makes PostgreSQL look each cheered session up, and not scan the history.
const OWN_CHEERED_SESSIONS = `
  SELECT started_at, session_id, body, NULL, NULL, false, cheered_by
  FROM (
    SELECT session_id, array_agg(partner_name ORDER BY cheers.created_at) AS cheered_by
    FROM partners
    JOIN cheers USING (partnership_id)
    JOIN users ON users.id = partner_id
    WHERE user_id = $1 AND from_user = partner_id
    GROUP BY session_id
  ) AS received
  CROSS JOIN LATERAL (
    SELECT started_at, body FROM shared_sessions
    WHERE owner_id = $1 AND session_id = received.session_id LIMIT 1
  ) AS own
  WHERE (started_at, session_id) < ($2, $3)`;

export async function feedRows(
  db: Db,
  userId: string,
  before: Position,
  limit: number,
): Promise<FeedRow[]> {
  const { rows } = await db.query<FeedRow>(
    `${PARTNERS_SESSIONS} UNION ALL ${OWN_CHEERED_SESSIONS}
     ORDER BY started_at DESC, key DESC LIMIT $4`,
    [userId, before.startedAt, before.key, limit],
  );
  return rows;
}
