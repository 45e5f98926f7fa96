import type { Pool } from 'pg';

import { lockUser } from '../account/usersRepo';
import type { Db } from '../db/pool';
import { inTransaction } from '../db/transaction';
import { accountDeleted } from './requireUser';

/** A transaction that takes its turn among this user's writes, and cannot outlive the account. */
export function asUser<T>(pool: Pool, userId: string, work: (db: Db) => Promise<T>): Promise<T> {
  return inTransaction(pool, async (db) => {
    if (!(await lockUser(db, userId))) throw accountDeleted();
    return work(db);
  });
}
