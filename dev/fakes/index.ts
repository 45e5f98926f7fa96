import type { Network, Services } from '@plimsoll/mobile/src/services';
import { v4 as uuid } from 'uuid';

import { createAccountFakes } from './accountFakes';
import { createFakeAppStore } from './billing';
import { createFakeClock } from './clock';
import { createFakeDevice } from './device';
import { createFakeFiles } from './files';
import { createLockScreenFakes } from './lockScreenFakes';
import { createFakeNetwork } from './network';
import { createRunFakes } from './runFakes';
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
  const services = {
    ...createAccountFakes(clock),
    ...createLockScreenFakes(clock),
    ...createRunFakes(clock),
    clock,
    newId: () => uuid(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(apiUrl, fetch),
    device: createFakeDevice(),
    files: createFakeFiles(),
    // The stand-ins for these two draw things, and this file must load without React Native.
    socialSignIns: [],
    DateTimePicker: () => null,
    createBilling: appStore.createBilling,
  } satisfies Services;
  return { ...services, appStore };
}
