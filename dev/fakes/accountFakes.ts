import type { FakeClock } from './clock';

export function createAccountFakes(_clock: FakeClock) {
  return {};
}
