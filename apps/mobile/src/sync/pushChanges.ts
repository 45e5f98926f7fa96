import {
  SYNC_PAGE_BYTES,
  type PushReply,
  type PushRequest,
  type SyncRecord,
} from '@plimsoll/training';

import type { Api } from '../api/client';
import { byteLength } from '../store/jsonStorage';
import { identityOf, inSafeOrder, type StoredRecord } from '../store/pages';
import type { Replica } from '../store/recordStore';

// Leaves room for the mark and the brackets around the records.
const BATCH_BYTES = SYNC_PAGE_BYTES - 256;

function withoutFlags({ unsent, rejected, ...record }: StoredRecord): SyncRecord {
  return record;
}

async function pushBatch(replica: Replica, api: Api, records: SyncRecord[]): Promise<void> {
  const request: PushRequest = { mark: replica.index().mark, records };
  const { mark, rejected } = await api<PushReply>('PUT', '/sync', request);
  const reasons = new Map(rejected.map((record) => [identityOf(record), record.reason]));

  // The mark is saved first: without it, a restore that lost these records would go unnoticed.
  await replica.changeIndex({ mark });
  await replica.merge(records, (sent, held) => {
    if (!held?.unsent || held.editId !== sent.editId) return held;
    const reason = reasons.get(identityOf(sent));
    if (reason === undefined) return sent;
    return reason === held.rejected ? held : { ...held, rejected: reason };
  });
}

/** Sends every unsent record. One that the server rejects stays unsent, and holds up no other. */
export async function pushChanges(replica: Replica, api: Api): Promise<void> {
  const { unsentPages, resendPages } = replica.index();
  const resend = new Set(resendPages);
  let batch: SyncRecord[] = [];
  let batchBytes = 0;

  for (const name of inSafeOrder(new Set([...unsentPages, ...resend]))) {
    const page = await replica.readPage(name);
    const due = resend.has(name) ? page : page.filter((record) => record.unsent);
    // A crash can leave a name in the index for a page with nothing to send. This clears it.
    if (due.length === 0) await replica.changePage(name, (same) => same);

    for (const record of due.map(withoutFlags)) {
      const bytes = byteLength(JSON.stringify(record)) + 1;
      if (batch.length > 0 && batchBytes + bytes > BATCH_BYTES) {
        await pushBatch(replica, api, batch);
        batch = [];
        batchBytes = 0;
      }
      batch.push(record);
      batchBytes += bytes;
    }
  }
  if (batch.length > 0) await pushBatch(replica, api, batch);
  if (resend.size > 0) await replica.changeIndex({ resendPages: [] });
}
