import { findOrCreateUser, type UserRow } from '../account/usersRepo';
import type { Db } from '../db/pool';

export async function setMembershipExpiry(
  db: Db,
  userId: string,
  expiresAt: Date,
): Promise<UserRow | undefined> {
  const { rows } = await db.query<UserRow>(
    'UPDATE users SET entitlement_expires_at = $2 WHERE id = $1 RETURNING *',
    [userId, expiresAt],
  );
  return rows[0];
}

/** Makes the account if the address has none yet, and returns its id. */
export async function grantMembership(
  db: Db,
  { email, expiresAt }: { email: string; expiresAt: Date },
  now: Date,
): Promise<string> {
  const { id } = await findOrCreateUser(db, { email, emailVerified: true, provider: 'email' }, now);
  await setMembershipExpiry(db, id, expiresAt);
  return id;
}
