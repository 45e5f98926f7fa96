import {
  identityOf,
  SYNC_PAGE_BYTES,
  type PushReply,
  type PushRequest,
  type SyncRecord,
} from '@plimsoll/training';

import type { Api } from '../api/client';
import { byteLength } from '../store/jsonStorage';
import { inSafeOrder, type Page, type StoredRecord } from '../store/pages';
import type { Replica } from '../store/recordStore';

// Leaves room for the mark and the brackets around the records.
const BATCH_BYTES = SYNC_PAGE_BYTES - 256;

interface Batch {
  records: SyncRecord[];
  bytes: number;
  /** The pages that have nothing left to send once this batch is in. */
  completes: Set<string>;
}

const emptyBatch = (): Batch => ({ records: [], bytes: 0, completes: new Set() });

function withoutFlags({ unsent, rejected, ...record }: StoredRecord): SyncRecord {
  return record;
}

async function pushBatch(replica: Replica, api: Api, { records, completes }: Batch) {
  const request: PushRequest = { mark: replica.index().mark, records };
  const { mark, rejected } = await api<PushReply>('PUT', '/sync', request);
  const reasons = new Map(rejected.map((record) => [identityOf(record), record.reason]));

  // The mark is saved first: without it, a restore that lost these records would go unnoticed.
  await replica.changeIndex({ mark });
  await replica.merge(records, (sent, held) => {
    if (held?.editId !== sent.editId) return held;
    const reason = reasons.get(identityOf(sent));
    if (reason === undefined) return held.unsent ? sent : held;
    return reason === held.rejected ? held : { ...held, unsent: true, rejected: reason };
  });

  const { resendPages } = replica.index();
  if (resendPages.length === 0) return;
  await replica.changeIndex({ resendPages: resendPages.filter((name) => !completes.has(name)) });
}

/**
 * Sends every unsent record. Neither a record that the server rejects nor a page that cannot be
 * read holds up any other.
 */
export async function pushChanges(replica: Replica, api: Api): Promise<void> {
  const { unsentPages, resendPages } = replica.index();
  const resend = new Set(resendPages);
  const failures: Error[] = [];
  let batch = emptyBatch();

  async function dueIn(name: string): Promise<Page> {
    const page = await replica.readPage(name);
    const due = resend.has(name) ? page : page.filter((record) => record.unsent);
    // A crash can leave a name in the index for a page with nothing to send. This clears it.
    if (due.length === 0) await replica.changePage(name, (same) => same);
    return due;
  }

  for (const name of inSafeOrder(new Set([...unsentPages, ...resend]))) {
    const due = await dueIn(name).catch((error: Error) => void failures.push(error));
    if (!due) continue;

    for (const record of due.map(withoutFlags)) {
      const bytes = byteLength(JSON.stringify(record)) + 1;
      if (batch.records.length > 0 && batch.bytes + bytes > BATCH_BYTES) {
        await pushBatch(replica, api, batch);
        batch = emptyBatch();
      }
      batch.records.push(record);
      batch.bytes += bytes;
    }
    batch.completes.add(name);
  }
  if (batch.records.length > 0 || resend.size > 0) await pushBatch(replica, api, batch);
  if (failures.length > 0) throw failures[0];
}
