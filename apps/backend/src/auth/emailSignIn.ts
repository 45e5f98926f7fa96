import { SIGN_IN_CODE_MINUTES, type SignedIn } from '@plimsoll/training';

import { findOrCreateUser, toUser } from '../account/usersRepo';
import { inTransaction } from '../db/transaction';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { issueCode, redeemCode, spendTry } from './codesRepo';
import { issueToken } from './tokensRepo';

function codeMail(to: string, code: string) {
  return {
    to,
    subject: `${code} is your Plimsoll code`,
    text: [
      `Your Plimsoll sign-in code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** Never looks at the accounts, so its answer cannot tell who has one. */
export async function sendCode(services: Services, email: string): Promise<void> {
  const { pool, mailer, limiter, clock, log } = services;
  await limiter.count('hourlyCodesPerEmail', email);
  await limiter.count('dailyCodesPerEmail', email);

  const code = await issueCode(pool, email, clock());
  await mailer.send(codeMail(email, code)).catch((failure) => {
    log.error({ failure }, 'could not send a sign-in code');
    throw new HttpError(
      503,
      'mail_failed',
      'We could not send the code. Check the address and try again.',
    );
  });
}

export async function signInByCode(
  { pool, clock }: Services,
  { email, code }: { email: string; code: string },
): Promise<SignedIn> {
  const now = clock();
  // The try is spent first and for good, so that parallel guesses cannot share one.
  if (!(await spendTry(pool, email, now))) {
    throw new HttpError(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  }

  return inTransaction(pool, async (db) => {
    if (!(await redeemCode(db, email, code))) {
      throw new HttpError(400, 'wrong_code', 'That is not the code in our latest e-mail.');
    }
    const user = await findOrCreateUser(db, { email, emailVerified: true, provider: 'email' }, now);
    return { token: await issueToken(db, user.id), user: toUser(user, now) };
  });
}
