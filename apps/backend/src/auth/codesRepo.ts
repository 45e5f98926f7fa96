import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@plimsoll/training';
import { addMinutes } from 'date-fns/addMinutes';

import type { Db } from '../db/pool';
import { sha256 } from '../hash';

const MAX_TRIES = 5;

function hashOf(email: string, code: string): string {
  return sha256(`${email}:${code}`);
}

/** A new code replaces the address's last one. */
export async function issueCode(db: Db, email: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [email, hashOf(email, code), addMinutes(now, SIGN_IN_CODE_MINUTES)],
  );
  return code;
}

/** False if the address has no live code with a try left. */
export async function spendTry(db: Db, email: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    'UPDATE sign_in_codes SET tries = tries + 1 WHERE email = $1 AND tries < $2 AND expires_at > $3',
    [email, MAX_TRIES, now],
  );
  return rowCount === 1;
}

/** True once only, for the right code. */
export async function redeemCode(db: Db, email: string, code: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, hashOf(email, code)],
  );
  return rowCount === 1;
}

export async function deleteCode(db: Db, email: string): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
