import { DEFAULT_WEIGHTS, type Entry, type Trainee, type Units } from '@plimsoll/training';

import { isStandardSet } from './weights/weightChanges';

/** A standard set of weights follows the unit. One that the trainee has listed stays as it is. */
export function unitEntries({ settings, weights }: Trainee, units: Partial<Units>): Entry[] {
  const { weightUnit = weights.unit } = units;
  const entries: Entry[] = [{ kind: 'settings', body: { ...settings, ...units } }];
  if (weightUnit !== weights.unit && isStandardSet(weights)) {
    entries.push({ kind: 'weights', body: DEFAULT_WEIGHTS[weightUnit] });
  }
  return entries;
}
