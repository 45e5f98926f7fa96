import type { Logger } from 'pino';

import { createSmtpMailer } from '../../apps/backend/src/auth/mailer';
import { migrate } from '../../apps/backend/src/db/migrate';
import { createPool } from '../../apps/backend/src/db/pool';
import { createRateLimiter, RATE_LIMITS } from '../../apps/backend/src/http/rateLimiter';
import type { Services } from '../../apps/backend/src/services';
import { fakeIdentities, verifyFakePurchase } from './fakeVerifiers';
import { startMailCatcher, type CodeListener } from './mailCatcher';

/** Every test signs in from this one machine. */
const DEV_LIMITS = { ...RATE_LIMITS, signInsPerIp: { points: 1_000_000, duration: 60 } };

/** A migrated database and real SMTP, with stand-ins for Apple, Google and the stores. */
export async function startDevServices(databaseUrl: string, log: Logger, onCode?: CodeListener) {
  await migrate(databaseUrl, log);
  const pool = createPool(databaseUrl, log);
  const mail = await startMailCatcher(onCode);

  const services: Services = {
    pool,
    mailer: createSmtpMailer(mail.url, 'Plimsoll <plimsoll@example.com>'),
    identities: fakeIdentities,
    verifyPurchase: verifyFakePurchase,
    limiter: createRateLimiter(pool, DEV_LIMITS),
    clock: () => new Date(),
    log,
  };

  async function stop(): Promise<void> {
    await Promise.all([mail.close(), pool.end()]);
  }

  return { services, mail, stop };
}
