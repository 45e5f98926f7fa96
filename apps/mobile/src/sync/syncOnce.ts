import type { Api } from '../api/client';
import { isApiError } from '../api/errors';
import type { Clock } from '../services';
import type { Replica } from '../store/recordStore';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/** Pushes, then pulls. Only one may run at a time. */
export async function syncOnce(replica: Replica, api: Api, clock: Clock): Promise<void> {
  async function pushThenPull() {
    await pushChanges(replica, api);
    await pullChanges(replica, api, clock);
  }

  try {
    await pushThenPull();
  } catch (error) {
    if (!isApiError(error, 'unknown_mark')) throw error;
    // The server was restored from a backup, so it may lack anything that this phone holds.
    await replica.changeIndex({ mark: null, cursor: null, resendPages: await replica.pageNames() });
    await pushThenPull();
  }
}
