import type { SignedIn, SocialSignInRequest } from '@plimsoll/training';

import { findOrCreateUser, toUser, type UserRow } from '../account/usersRepo';
import type { Db } from '../db/pool';
import { inTransaction } from '../db/transaction';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { lockIdentityOwner, saveIdentity } from './identitiesRepo';
import type { Identity } from './identity';
import { issueToken } from './tokensRepo';

async function accountFor(db: Db, identity: Identity, now: Date): Promise<UserRow> {
  const owner = await lockIdentityOwner(db, identity);
  if (owner) return owner;

  const { email, emailVerified, provider } = identity;
  if (!email) {
    throw new HttpError(400, 'no_email', 'That account shared no address. Sign in by e-mail.');
  }
  return findOrCreateUser(db, { email, emailVerified, provider }, now);
}

export async function signInByProvider(
  { pool, identities, clock }: Services,
  request: SocialSignInRequest,
): Promise<SignedIn> {
  const identity = await identities.verify(request);
  if (!identity) {
    throw new HttpError(400, 'invalid_token', 'We could not confirm that sign-in. Try again.');
  }

  const now = clock();
  return inTransaction(pool, async (db) => {
    const user = await accountFor(db, identity, now);
    await saveIdentity(db, user.id, identity);
    return { token: await issueToken(db, user.id), user: toUser(user, now) };
  });
}
