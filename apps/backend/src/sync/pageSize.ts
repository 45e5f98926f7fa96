import { SYNC_PAGE_BYTES, type SyncRecord } from '@plimsoll/training';

/** A reply's mark, cursor and punctuation. */
const ENVELOPE_BYTES = 128;

export const ROOM_FOR_RECORDS = SYNC_PAGE_BYTES - ENVELOPE_BYTES;

export function bytesInPage(record: SyncRecord): number {
  return Buffer.byteLength(`${JSON.stringify(record)},`);
}
