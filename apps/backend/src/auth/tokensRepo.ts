import { randomBytes } from 'node:crypto';

import type { UserRow } from '../account/usersRepo';
import type { Db } from '../db/pool';
import { prepared } from '../db/prepared';
import { sha256 } from '../hash';

export async function issueToken(db: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.query('INSERT INTO tokens (token_hash, user_id) VALUES ($1, $2)', [
    sha256(token),
    userId,
  ]);
  return token;
}

export async function ownerOf(db: Db, token: string): Promise<UserRow | 'deleted' | 'unknown'> {
  const { rows } = await db.query<UserRow | { id: null }>(
    prepared(
      'ownerOf',
      `SELECT id, email, email_verified, auth_provider, entitlement_expires_at, created_at
       FROM tokens LEFT JOIN users ON users.id = user_id WHERE token_hash = $1`,
    ),
    [sha256(token)],
  );
  const [owner] = rows;
  if (!owner) return 'unknown';
  return owner.id === null ? 'deleted' : owner;
}

export async function deleteToken(db: Db, token: string): Promise<void> {
  await db.query('DELETE FROM tokens WHERE token_hash = $1', [sha256(token)]);
}
