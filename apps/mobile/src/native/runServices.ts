import type { RunServices } from '../services';
import { createLocation } from './location';
import { speech } from './speech';

export function nativeRunServices(): RunServices {
  return { location: createLocation(), speech };
}
