import type { User } from '@plimsoll/training';

import { onlyRow } from '../db/onlyRow';
import type { Db } from '../db/pool';
import { prepared } from '../db/prepared';

export interface UserRow {
  id: string;
  email: string;
  email_verified: boolean;
  auth_provider: User['authProvider'];
  entitlement_expires_at: Date | null;
  created_at: Date;
}

export function toUser(row: UserRow, now: Date): User {
  const expiresAt = row.entitlement_expires_at;
  return {
    id: row.id,
    email: row.email,
    authProvider: row.auth_provider,
    createdAt: row.created_at.toISOString(),
    entitlementActive: expiresAt !== null && expiresAt > now,
    entitlementExpiresAt: expiresAt?.toISOString() ?? null,
  };
}

export async function findVerifiedUser(db: Db, email: string): Promise<UserRow | undefined> {
  const { rows } = await db.query<UserRow>(
    'SELECT * FROM users WHERE email = $1 AND email_verified',
    [email],
  );
  return rows[0];
}

interface Applicant {
  email: string;
  emailVerified: boolean;
  provider: User['authProvider'];
}

/** A verified address finds the account that has verified it. An unverified one never does. */
export async function findOrCreateUser(db: Db, applicant: Applicant, now: Date): Promise<UserRow> {
  return onlyRow(
    await db.query<UserRow>(
      `INSERT INTO users (email, email_verified, auth_provider, created_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (email) WHERE email_verified DO UPDATE SET email = excluded.email
       RETURNING *`,
      [applicant.email, applicant.emailVerified, applicant.provider, now],
    ),
  );
}

/** Until the transaction ends, the user's other writes and deletion wait. False if they are gone. */
export async function lockUser(db: Db, userId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    prepared('lockUser', 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE'),
    [userId],
  );
  return rowCount === 1;
}

/** Every table that names the user follows, by its foreign key. */
export async function deleteUser(db: Db, userId: string): Promise<UserRow | undefined> {
  const { rows } = await db.query<UserRow>('DELETE FROM users WHERE id = $1 RETURNING *', [userId]);
  return rows[0];
}
