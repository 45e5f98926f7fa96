import type { FakeClock } from './clock';

export function createRunFakes(_clock: FakeClock) {
  return {};
}
