import type { UserRow } from '../account/usersRepo';
import type { Db } from '../db/pool';
import type { Identity } from './identity';

/** Holds a lock until the transaction ends, so that two first sign-ins make one account. */
export async function lockIdentityOwner(
  db: Db,
  { provider, subject }: Identity,
): Promise<UserRow | undefined> {
  await db.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [provider, subject]);
  const { rows } = await db.query<UserRow>(
    `SELECT users.* FROM identities JOIN users ON users.id = user_id
     WHERE provider = $1 AND subject = $2
     FOR KEY SHARE OF users`,
    [provider, subject],
  );
  return rows[0];
}

export async function saveIdentity(db: Db, userId: string, identity: Identity): Promise<void> {
  await db.query(
    `INSERT INTO identities (provider, subject, user_id, refresh_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject)
     DO UPDATE SET refresh_token = coalesce(excluded.refresh_token, identities.refresh_token)`,
    [identity.provider, identity.subject, userId, identity.refreshToken],
  );
}

export async function refreshTokensOf(db: Db, userId: string): Promise<string[]> {
  const { rows } = await db.query<{ refresh_token: string }>(
    'SELECT refresh_token FROM identities WHERE user_id = $1 AND refresh_token IS NOT NULL',
    [userId],
  );
  return rows.map((row) => row.refresh_token);
}
