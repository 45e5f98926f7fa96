import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Api } from '../api/client';
import { NeedsConnectionError } from '../api/errors';
import type { Clock } from '../services';
import { createQueue } from '../store/queue';
import type { RecordStore } from '../store/recordStore';
import { syncOnce } from './syncOnce';

const IDLE_INTERVAL_MS = 5 * 60_000;

export interface SyncState {
  syncing: boolean;
  /** Why the last try failed. Another follows by itself. */
  problem: Error | null;
}

/**
 * Syncs now, after each edit, on reconnecting and on coming to the foreground. react-query watches
 * for those last two, and retries a failure with backoff.
 */
export function startSyncSchedule(
  queryClient: QueryClient,
  records: RecordStore,
  api: Api,
  clock: Clock,
) {
  const state = createStore<SyncState>(() => ({ syncing: true, problem: null }));
  const oneAtATime = createQueue();

  const observer = new QueryObserver(queryClient, {
    queryKey: ['sync'],
    queryFn: ({ signal }) =>
      oneAtATime(async () => {
        // A newer request has taken this one's place in the queue.
        if (!signal.aborted) await syncOnce(records.replica, api, clock);
        return null;
      }),
    // A query with no data yet ignores `refetch` while it runs, which would miss an edit.
    initialData: null,
    retry: true,
    networkMode: 'online',
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: IDLE_INTERVAL_MS,
  });

  const stopObserving = observer.subscribe(({ isFetching, isPaused, failureReason }) => {
    const problem = failureReason ?? (isPaused ? new NeedsConnectionError() : null);
    state.setState({ syncing: isFetching && !problem, problem });
  });

  const request = () => void observer.refetch();
  let batchesUnderWay = 0;
  const stopFollowingEdits = records.state.subscribe((now, before) => {
    if (now.edits !== before.edits && batchesUnderWay === 0) request();
  });

  return {
    state,
    request,

    /** For many edits in a row: one sync follows them all. */
    async afterAll(edits: () => Promise<void>): Promise<void> {
      batchesUnderWay += 1;
      try {
        await edits();
      } finally {
        batchesUnderWay -= 1;
        request();
      }
    },

    stop() {
      stopFollowingEdits();
      stopObserving();
    },
  };
}
