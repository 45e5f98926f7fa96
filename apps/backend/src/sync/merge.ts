import { supersedes, type RecordKey, type SyncRecord } from '@plimsoll/training';

import type { Rejection } from './checkRecord';

function nameOf({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

/**
 * The records to number afresh after a push. A held record that beats a pushed one is among them,
 * so that the loser's next pull brings the winner wherever its cursor stands.
 */
export function merge(
  stored: readonly SyncRecord[],
  pushed: readonly SyncRecord[],
): { winners: SyncRecord[]; rejected: Rejection[] } {
  const storedByName = new Map(stored.map((record) => [nameOf(record), record]));
  const winners = new Map<string, SyncRecord>();
  const rejected: Rejection[] = [];

  for (const record of pushed) {
    const name = nameOf(record);
    const held = winners.get(name) ?? storedByName.get(name);

    if (held && held.day !== record.day) {
      rejected.push({ kind: record.kind, id: record.id, reason: 'Its day cannot change' });
    } else if (!held || supersedes(record, held)) {
      winners.set(name, record);
    } else if (supersedes(held, record)) {
      winners.set(name, held);
    }
  }
  return { winners: [...winners.values()], rejected };
}
