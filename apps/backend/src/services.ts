import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { IdentityVerifier } from './auth/identity';
import type { Mailer } from './auth/mailer';
import type { RateLimiter } from './http/rateLimiter';
import type { PurchaseVerifier } from './membership/purchaseVerifier';

export type Clock = () => Date;

/** All that the app needs from outside. Each entry point hands in its own. */
export interface Services {
  pool: Pool;
  mailer: Mailer;
  identities: IdentityVerifier;
  verifyPurchase: PurchaseVerifier;
  limiter: RateLimiter;
  clock: Clock;
  log: Logger;
}
