import type { RunServices } from '../services';

export function nativeRunServices(): RunServices {
  return {};
}
