import type { FakeClock } from './clock';

export function createLockScreenFakes(_clock: FakeClock) {
  return {};
}
