import type { Invite } from '@plimsoll/training';
import { subDays } from 'date-fns/subDays';
import { DatabaseError } from 'pg';

import { onlyRow } from '../db/onlyRow';
import type { Db } from '../db/pool';

/** For this long a late invitee is told that the code expired, and not that it is wrong. */
const DAYS_KEPT_AFTER_EXPIRY = 30;

interface InviteRow {
  id: string;
  user_a: string;
  state: 'pending' | 'active' | 'ended';
  invite_code: string;
  invite_expires_at: Date;
}

export type FoundInvite = InviteRow & { inviter_name: string | null };

function toInvite({ id, invite_code, invite_expires_at }: InviteRow): Invite {
  return { partnershipId: id, inviteCode: invite_code, expiresAt: invite_expires_at.toISOString() };
}

export async function insertInvite(
  db: Db,
  userId: string,
  code: string,
  expiresAt: Date,
): Promise<Invite> {
  const result = await db.query<InviteRow>(
    `INSERT INTO partnerships (user_a, invite_code, invite_expires_at) VALUES ($1, $2, $3)
     RETURNING *`,
    [userId, code, expiresAt],
  );
  return toInvite(onlyRow(result));
}

export async function openInvitesOf(db: Db, userId: string, now: Date): Promise<Invite[]> {
  const { rows } = await db.query<InviteRow>(
    `SELECT * FROM partnerships WHERE user_a = $1 AND state = 'pending' AND invite_expires_at > $2
     ORDER BY invite_expires_at DESC`,
    [userId, now],
  );
  return rows.map(toInvite);
}

export async function lockInvite(db: Db, code: string): Promise<FoundInvite | undefined> {
  const { rows } = await db.query<FoundInvite>(
    `SELECT partnerships.*, partner_name AS inviter_name
     FROM partnerships JOIN users ON users.id = user_a
     WHERE invite_code = $1
     FOR UPDATE OF partnerships`,
    [code],
  );
  return rows[0];
}

/** False if the two are partners already. */
export async function markAccepted(db: Db, inviteId: string, userId: string): Promise<boolean> {
  try {
    await db.query("UPDATE partnerships SET state = 'active', user_b = $2 WHERE id = $1", [
      inviteId,
      userId,
    ]);
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'one_partnership_a_pair') {
      return false;
    }
    throw error;
  }
}

export async function markDeclined(db: Db, inviteId: string): Promise<void> {
  await db.query("UPDATE partnerships SET state = 'ended' WHERE id = $1", [inviteId]);
}

export async function deleteExpiredInvites(db: Db, now: Date): Promise<void> {
  await db.query('DELETE FROM partnerships WHERE user_b IS NULL AND invite_expires_at <= $1', [
    subDays(now, DAYS_KEPT_AFTER_EXPIRY),
  ]);
}
