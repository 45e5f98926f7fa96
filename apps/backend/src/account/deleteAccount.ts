import { deleteCode } from '../auth/codesRepo';
import { refreshTokensOf } from '../auth/identitiesRepo';
import { inTransaction } from '../db/transaction';
import { forgetCounts } from '../http/rateLimiter';
import type { Services } from '../services';
import { deleteUser } from './usersRepo';

export async function deleteAccount(
  { pool, identities, log }: Services,
  userId: string,
): Promise<void> {
  const refreshTokens = await refreshTokensOf(pool, userId);

  await inTransaction(pool, async (db) => {
    const user = await deleteUser(db, userId);
    await forgetCounts(db, userId);
    // An unverified address may be someone else's, and its counts protect them from guessing.
    if (user?.email_verified) {
      await deleteCode(db, user.email);
      await forgetCounts(db, user.email);
    }
  });

  // The account goes whether or not Apple answers.
  await Promise.all(refreshTokens.map((token) => identities.revoke(token))).catch((failure) =>
    log.warn({ failure }, 'could not revoke a sign-in'),
  );
}
