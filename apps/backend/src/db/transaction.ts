import type { Pool } from 'pg';

import type { Db } from './pool';

type Work<T> = (db: Db) => Promise<T>;

async function run<T>(pool: Pool, begin: string, work: Work<T>): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function inTransaction<T>(pool: Pool, work: Work<T>): Promise<T> {
  return run(pool, 'BEGIN', work);
}

/** Every query sees the database as it was at one moment. */
export function inSnapshot<T>(pool: Pool, work: Work<T>): Promise<T> {
  return run(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work);
}
