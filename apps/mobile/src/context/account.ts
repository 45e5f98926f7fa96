import type { QueryClient } from '@tanstack/react-query';

import { membershipServer } from '../api/membershipServer';
import { createSignedInApi } from '../api/signedInApi';
import type { ActiveSession } from '../features/session/activeSession';
import type { Services } from '../services';
import { openActiveStore } from '../store/activeStore';
import { createDrafts } from '../store/drafts';
import { openRecordStore } from '../store/recordStore';
import { createUserStorage } from '../store/userStorage';
import { startSyncSchedule } from '../sync/syncSchedule';
import { watchRefusals, type Refusal } from './refusals';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Everything that belongs to the signed-in user. It lives outside React. */
export async function openAccount(
  userId: string,
  services: Services,
  queryClient: QueryClient,
  onRefused: (refusal: Refusal) => void,
) {
  const storage = createUserStorage(services.storage, userId);
  const records = await openRecordStore(storage, services.newId);
  const active = await openActiveStore<ActiveSession>(storage, records);
  // A full disk must not stop the app from opening.
  await records.deleteStrayRoutes(active.state.getState().session?.id).catch(() => undefined);
  const refusals = watchRefusals(active, { onRefused, askAgain: (): void => sync.request() });
  const api = createSignedInApi(services, refusals.hear);
  const sync = startSyncSchedule(queryClient, records, api.call, services.clock);

  return {
    records,
    active,
    drafts: createDrafts(storage),
    sync,
    api: api.call,
    billing: services.createBilling(membershipServer(api.call)),

    setSessionOnScreen: refusals.setSessionOnScreen,

    isDamaged: () => storage.unreadable().length > 0,

    /** Whether this phone holds work that the server does not. */
    hasUnsentWork(): boolean {
      const { unsentPages, resendPages, routesInDoubt = [] } = records.replica.index();
      const waiting = unsentPages.length + resendPages.length + routesInDoubt.length;
      return waiting > 0 || active.state.getState().session !== null;
    },

    async close(): Promise<void> {
      refusals.stop();
      sync.stop();
      api.close();
      await storage.close();
    },

    /** Call it after `close`. */
    wipe: storage.wipe,
  };
}
