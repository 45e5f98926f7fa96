import type { AccountServices } from '../services';

export function nativeAccountServices(): AccountServices {
  return {};
}
