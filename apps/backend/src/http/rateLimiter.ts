import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Db } from '../db/pool';
import { sha256 } from '../hash';
import { HttpError } from './errors';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** `points` requests in `duration` seconds. One IP address can be a whole gym, or a carrier. */
export const RATE_LIMITS = {
  signInsPerIp: { points: 3000, duration: MINUTE },
  hourlyCodesPerEmail: { points: 10, duration: HOUR },
  dailyCodesPerEmail: { points: 20, duration: 24 * HOUR },
  requestsPerUser: { points: 6000, duration: MINUTE },
  exportsPerUser: { points: 60, duration: HOUR },
  invitesPerUser: { points: 50, duration: 24 * HOUR },
  inviteTriesPerUser: { points: 20, duration: 15 * MINUTE },
  inviteTriesPerIp: { points: 1000, duration: MINUTE },
};
export type RateLimits = typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request by an IP address, e-mail address or user id. Past the limit, throws a 429. */
  count(limit: keyof RateLimits, subject: string): Promise<void>;
}

function keyFor(limit: string, subject: string): string {
  return `${limit}:${sha256(subject)}`;
}

function tooManyRequests({ msBeforeNext }: RateLimiterRes): HttpError {
  const wait = formatDistanceStrict(msBeforeNext, 0, { roundingMethod: 'ceil' });
  const seconds = Math.ceil(msBeforeNext / 1000);
  return new HttpError(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, seconds);
}

export function createRateLimiter(pool: Pool, limits = RATE_LIMITS): RateLimiter {
  const store = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
  };

  return {
    async count(limit, subject) {
      const counter = new RateLimiterPostgres({ ...store, ...limits[limit] });
      try {
        await counter.consume(keyFor(limit, subject));
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? tooManyRequests(refusal) : refusal;
      }
    },
  };
}

export async function forgetCounts(db: Db, subject: string): Promise<void> {
  const keys = Object.keys(RATE_LIMITS).map((limit) => keyFor(limit, subject));
  await db.query('DELETE FROM rate_limits WHERE key = ANY($1)', [keys]);
}

export async function deleteExpiredCounts(db: Db, now: Date): Promise<void> {
  await db.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
