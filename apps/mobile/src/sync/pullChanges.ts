import { supersedes, type PullReply } from '@plimsoll/training';

import type { Api } from '../api/client';
import type { Clock } from '../services';
import type { Replica } from '../store/recordStore';

function nextPagePath(replica: Replica): string {
  const { cursor, mark } = replica.index();
  const query = new URLSearchParams();
  if (cursor !== null) query.set('after', String(cursor));
  if (mark !== null) query.set('mark', mark);
  return `/sync?${query}`;
}

/** False where the server cannot be asked, or has lost changes to a restore. */
export function serverKnowsMark(replica: Replica, api: Api): Promise<boolean> {
  return api('GET', nextPagePath(replica)).then(
    () => true,
    () => false,
  );
}

export async function pullChanges(replica: Replica, api: Api, clock: Clock): Promise<void> {
  if (replica.index().pullAgain) await replica.changeIndex({ pullAgain: false, cursor: null });

  let reply: PullReply;
  do {
    reply = await api<PullReply>('GET', nextPagePath(replica));
    const { mark, records, cursor, more } = reply;

    // The mark must cover all that the phone holds, so it goes first. The cursor promises that
    // all before it is held, so it goes last.
    if (mark !== replica.index().mark) await replica.changeIndex({ mark });
    await replica.merge(records, (pulled, held) =>
      !held || supersedes(pulled, held) ? pulled : held,
    );
    await replica.changeIndex(more ? { cursor } : { cursor, syncedAt: clock.now() });
  } while (reply.more);
}
