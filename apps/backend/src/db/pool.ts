import { Pool } from 'pg';
import type { Logger } from 'pino';

/** The pool, or the one connection of a transaction. */
export type Db = Pick<Pool, 'query'>;

export function createPool(databaseUrl: string, log: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    statement_timeout: 30_000,
    // A replica that vanishes mid-push must not keep that user's row locked.
    idle_in_transaction_session_timeout: 30_000,
  });

  // Without both listeners, a database restart would end the process.
  pool.on('error', (failure) => log.warn({ failure }, 'lost an idle database connection'));
  pool.on('connect', (client) =>
    client.on('error', (failure) => log.debug({ failure }, 'lost a database connection')),
  );
  return pool;
}
