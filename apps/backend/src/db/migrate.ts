import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Replicas that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    logger: log,
  });
}
