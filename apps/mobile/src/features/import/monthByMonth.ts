import type { OnProgress } from '@plimsoll/interchange';
import { groupBy, keyOf, monthOf, type Entry } from '@plimsoll/training';

import type { Account } from '../../context/account';

export type Saver = Pick<Account, 'records' | 'sync'>;

function monthOfEntry(entry: Entry): string | null {
  const { day } = keyOf(entry);
  return day && monthOf(day);
}

/** A month is stored as one value, so each is written once. One sync follows them all. */
function monthByMonth(
  { sync }: Saver,
  entries: readonly Entry[],
  write: (month: Entry[]) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  return sync.afterAll(async () => {
    let written = 0;
    for (const month of groupBy(entries, monthOfEntry).values()) {
      await onProgress?.(written / entries.length);
      await write(month);
      written += month.length;
    }
  });
}

export function saveByMonth(account: Saver, entries: readonly Entry[], onProgress?: OnProgress) {
  return monthByMonth(account, entries, account.records.save, onProgress);
}

export function removeByMonth(account: Saver, entries: readonly Entry[], onProgress?: OnProgress) {
  const remove = (month: Entry[]) => account.records.remove(month.map(keyOf));
  return monthByMonth(account, entries, remove, onProgress);
}
