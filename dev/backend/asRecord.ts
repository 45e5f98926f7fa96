import { randomUUID } from 'node:crypto';

import { keyOf, type Entry, type SyncRecord } from '@plimsoll/training';

/** An entry as a phone first sends it. */
export function asRecord(entry: Entry, overrides: Partial<SyncRecord> = {}): SyncRecord {
  return { ...keyOf(entry), version: 1, editId: randomUUID(), body: entry.body, ...overrides };
}
