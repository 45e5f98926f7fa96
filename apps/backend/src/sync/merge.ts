import { identityOf, supersedes, type RecordKey, type SyncRecord } from '@plimsoll/training';

import type { Rejection } from './checkRecord';
import { bytesInPage } from './pageSize';

const MAX_ACCOUNT_GB = 1;
const MAX_ACCOUNT_BYTES = MAX_ACCOUNT_GB * 1024 ** 3;

/**
 * The records to number afresh after a push. A held record that beats a pushed one is among them,
 * so that the loser's next pull brings the winner wherever its cursor stands.
 */
export function merge(
  stored: readonly SyncRecord[],
  pushed: readonly SyncRecord[],
  accountBytes: number,
): { winners: SyncRecord[]; rejected: Rejection[]; addedBytes: number } {
  const storedByName = new Map(stored.map((record) => [identityOf(record), record]));
  const winners = new Map<string, SyncRecord>();
  const rejected: Rejection[] = [];
  const reject = ({ kind, id }: RecordKey, reason: string) => rejected.push({ kind, id, reason });
  let addedBytes = 0;

  for (const record of pushed) {
    const name = identityOf(record);
    const held = winners.get(name) ?? storedByName.get(name);
    const wins = !held || supersedes(record, held);
    const growth = wins ? bytesInPage(record) - (held ? bytesInPage(held) : 0) : 0;

    if (held && held.day !== record.day) {
      reject(record, 'Its day cannot change');
    } else if (accountBytes + addedBytes + growth > MAX_ACCOUNT_BYTES) {
      reject(record, `An account holds at most ${MAX_ACCOUNT_GB} GB`);
    } else if (wins) {
      winners.set(name, record);
      addedBytes += growth;
    } else if (supersedes(held, record)) {
      winners.set(name, held);
    }
  }
  return { winners: [...winners.values()], rejected, addedBytes };
}
