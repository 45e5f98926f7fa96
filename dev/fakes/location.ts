import type { Location, LocationAccess } from '@plimsoll/mobile/src/services';
import type { Fix } from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

import type { FakeClock } from './clock';
import { createFakeRunner } from './runner';

export const LOCATION_ACCESSES = ['granted', 'unasked', 'denied', 'approximate', 'off'] as const;

export function createFakeLocation(clock: FakeClock) {
  const access = createStore<LocationAccess>(() => 'granted');
  /** What the trainee answers to the system's prompt. */
  const answer = createStore<LocationAccess>(() => 'granted');
  const updating = createStore(() => false);
  const seen = { prompts: 0 };
  let receive: ((fixes: Fix[]) => Promise<void>) | undefined;

  /** Hands the app a batch, if it has asked for updates and may have them. */
  async function deliver(fixes: Fix[]) {
    if (updating.getState() && access.getState() === 'granted') await receive?.(fixes);
  }
  const runner = createFakeRunner(clock, deliver);

  const location: Location = {
    checkAccess: async () => access.getState(),
    async requestAccess() {
      if (access.getState() !== 'unasked') return;
      seen.prompts += 1;
      access.setState(answer.getState());
    },
    watch(listener) {
      runner.fixesNow().forEach((fix) => listener(fix));
      return runner.signal.subscribe(() => runner.fixesNow().forEach((fix) => listener(fix)));
    },
    onFixes: (listener) => (receive = listener),
    startUpdates: async () => updating.setState(true),
    stopUpdates: async () => updating.setState(false),
  };
  return { ...location, access, answer, updating, seen, deliver, runner };
}
