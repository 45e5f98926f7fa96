import type { Partner, Partnership } from '@plimsoll/training';

import type { Db } from '../db/pool';
import { shownName } from './names';

export async function partnerNameOf(db: Db, userId: string): Promise<string | null> {
  const { rows } = await db.query<{ partner_name: string | null }>(
    'SELECT partner_name FROM users WHERE id = $1',
    [userId],
  );
  return rows[0]?.partner_name ?? null;
}

export async function setPartnerName(db: Db, userId: string, name: string): Promise<void> {
  await db.query('UPDATE users SET partner_name = $2 WHERE id = $1', [userId, name]);
}

export async function partnersOf(db: Db, userId: string): Promise<Partner[]> {
  const { rows } = await db.query<{ partnership_id: string; partner_name: string | null }>(
    `SELECT partnership_id, partner_name FROM partners JOIN users ON users.id = partner_id
     WHERE user_id = $1 ORDER BY lower(partner_name), partnership_id`,
    [userId],
  );
  return rows.map((row) => ({
    partnershipId: row.partnership_id,
    name: shownName(row.partner_name),
  }));
}

/** False if the partnership is not this user's. */
export async function endPartnership(db: Db, userId: string, id: string): Promise<boolean> {
  const { rowCount } = await db.query(
    "UPDATE partnerships SET state = 'ended' WHERE id = $2 AND $1 IN (user_a, user_b)",
    [userId, id],
  );
  return rowCount === 1;
}

export async function allPartnershipsOf(db: Db, userId: string): Promise<Partnership[]> {
  const { rows } = await db.query<Partnership>(
    `SELECT id, user_a AS "userA", user_b AS "userB", state, invite_code AS "inviteCode"
     FROM partnerships WHERE $1 IN (user_a, user_b) ORDER BY invite_expires_at`,
    [userId],
  );
  return rows;
}
