import type { LockScreenServices } from '../services';

export function nativeLockScreenServices(): LockScreenServices {
  return {};
}
