import type { Clock } from '@plimsoll/mobile/src/services';

import { createFakeRecovery } from './recovery';

export function createAccountFakes(clock: Clock) {
  const healthStore = createFakeRecovery('healthStore', clock);
  const ring = createFakeRecovery('ring', clock);
  const reported: unknown[] = [];
  return {
    healthStore,
    ring,
    recoverySources: [healthStore, ring],
    crashReports: { reported, report: (error: unknown) => void reported.push(error) },
  };
}
