import { SIGN_IN_CODE_MINUTES, type SignedIn } from '@plimsoll/training';

import { findOrCreateUser, toUser } from '../account/usersRepo';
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

interface Proof {
  email: string;
  code: string;
}

/** Uses the code up, or refuses. */
export async function proveAddress(
  { pool, clock }: Services,
  { email, code }: Proof,
): Promise<void> {
  // The try is spent first, so that parallel guesses cannot share one.
  if (!(await spendTry(pool, email, clock()))) {
    throw new HttpError(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  if (!(await redeemCode(pool, email, code))) {
    throw new HttpError(400, 'wrong_code', 'That is not the code in our latest e-mail.');
  }
}

export async function signInByCode(services: Services, proof: Proof): Promise<SignedIn> {
  await proveAddress(services, proof);

  const { pool, clock } = services;
  const applicant = { email: proof.email, emailVerified: true, provider: 'email' } as const;
  const user = await findOrCreateUser(pool, applicant, clock());
  return { token: await issueToken(pool, user.id), user: toUser(user, clock()) };
}
