import type { Network, Services } from '@plimsoll/mobile/src/services';
import { v4 as uuid } from 'uuid';

import { createFakeAppStore } from './billing';
import { createFakeClock } from './clock';
import { createFakeDevice } from './device';
import { createFakeFiles } from './files';
import { createFakeLiveActivity } from './liveActivity';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakePush } from './push';
import { createFakeRecovery } from './recovery';
import { createFakeStorage, createFakeTokenStore } from './storage';

interface FakeOptions {
  apiUrl: string;
  fetch: Network['fetch'];
  /** Stops the clock at this instant. */
  now?: number;
}

export type Fakes = ReturnType<typeof createFakes>;

/** A stand-in for every service, each with the handles that steer it. */
export function createFakes({ apiUrl, fetch, now }: FakeOptions) {
  const clock = createFakeClock(now);
  const appStore = createFakeAppStore();
  const healthStore = createFakeRecovery('healthStore', clock);
  const ring = createFakeRecovery('ring', clock);
  const reported: unknown[] = [];
  const crashReports = { reported, report: (error: unknown) => void reported.push(error) };
  const said: string[] = [];
  const speech = { said, say: (text: string) => void said.push(text) };

  const services = {
    crashReports,
    clock,
    newId: () => uuid(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(apiUrl, fetch),
    device: createFakeDevice(),
    files: createFakeFiles(),
    location: createFakeLocation(clock),
    speech,
    liveActivity: createFakeLiveActivity(),
    push: createFakePush(clock),
    recoverySources: [healthStore, ring],
    // The stand-ins for these two draw things, and this file must load without React Native.
    socialSignIns: [],
    DateTimePicker: () => null,
    createBilling: appStore.createBilling,
  } satisfies Services;
  return { ...services, appStore, ring };
}
