import { shiftDay, SYNC_PAGE_BYTES, type Day, type SyncRecord } from '@plimsoll/training';

import {
  isMonthPage,
  isRoutePage,
  pageNameOf,
  SETUP_PAGE,
  type StoredRecord,
} from '../../store/pages';
import type { Replica } from '../../store/recordStore';

const CONTEXT_DAYS = 14;

/**
 * What goes with each message: the profile, the last 14 days, and any change or deletion that the
 * server has yet to hear of. Past a sync page's worth, as after a large import, the oldest wait.
 */
export async function coachContext(replica: Replica, today: Day): Promise<SyncRecord[]> {
  const since = shiftDay(today, 1 - CONTEXT_DAYS);
  const isWanted = ({ kind, day, unsent }: StoredRecord) =>
    unsent || kind === 'profile' || (day !== null && day >= since);

  const unsent = replica.index().unsentPages.filter((name) => !isRoutePage(name));
  const recent = [today, since].map((day) => pageNameOf({ kind: 'checkIn', id: day, day }));
  const newestMonthsFirst = [...recent, ...unsent.filter(isMonthPage)].sort().reverse();
  const pages = new Set([
    SETUP_PAGE,
    ...unsent.filter((name) => !isMonthPage(name)),
    ...newestMonthsFirst,
  ]);

  const records: SyncRecord[] = [];
  let room = SYNC_PAGE_BYTES;
  for (const name of pages) {
    for (const { unsent, rejected, ...record } of (await replica.readPage(name)).filter(isWanted)) {
      room -= JSON.stringify(record).length;
      if (room < 0) return records;
      records.push(record);
    }
  }
  return records;
}
