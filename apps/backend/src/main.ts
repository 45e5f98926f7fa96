import { createApp } from './app';
import { createIdentityVerifier } from './auth/identityVerifier';
import { createSmtpMailer } from './auth/mailer';
import { providersFrom } from './auth/providers';
import { topicClassifier } from './coach/understanding/classifiers';
import { migrate } from './db/migrate';
import { createPool } from './db/pool';
import { exitWith } from './exitWith';
import { clearExpiredRows, HOUSEKEEPING_INTERVAL_MS } from './housekeeping';
import { listen } from './http/listen';
import { createRateLimiter } from './http/rateLimiter';
import { createLog } from './log';
import { refuseEveryPurchase } from './membership/purchaseVerifier';
import type { Services } from './services';
import { readOrExit, settingsSchema } from './settings';
import { onShutdown } from './shutdown';

async function main(): Promise<void> {
  const settings = readOrExit(settingsSchema, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, log);
  const clock = () => new Date();

  const services: Services = {
    pool,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    identities: createIdentityVerifier(providersFrom(settings), { clock, log }),
    verifyPurchase: refuseEveryPurchase,
    limiter: createRateLimiter(pool),
    clock,
    log,
  };

  await migrate(settings.DATABASE_URL, log);
  // Before listening, so that no request waits for the coach's training.
  topicClassifier();
  const app = createApp(services, { proxyHops: settings.PROXY_HOPS });
  const server = await listen(app, settings.PORT);
  const housekeeping = setInterval(() => clearExpiredRows(services), HOUSEKEEPING_INTERVAL_MS);

  onShutdown(async () => {
    log.info('stopping');
    clearInterval(housekeeping);
    await server.close();
    await pool.end();
  });
  log.info({ port: server.port }, 'listening');
}

main().catch(exitWith('The server could not start'));
