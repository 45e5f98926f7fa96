import { deleteExpiredCodes } from './auth/codesRepo';
import { deleteExpiredCounts } from './http/rateLimiter';
import { deleteExpiredInvites } from './partners/invitesRepo';
import type { Services } from './services';

export const HOUSEKEEPING_INTERVAL_MS = 10 * 60_000;

/** Safe for every replica to run. What fails now is tried again next time. */
export async function clearExpiredRows({ pool, clock, log }: Services): Promise<void> {
  try {
    await deleteExpiredCodes(pool, clock());
    await deleteExpiredCounts(pool, clock());
    await deleteExpiredInvites(pool, clock());
  } catch (failure) {
    log.warn({ failure }, 'could not clear expired rows');
  }
}
