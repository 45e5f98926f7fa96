import { DEFAULT_WEIGHTS, type WeightsOwned } from '@plimsoll/training';

import type { ProfileFields } from './profileFields';

/** The answer is a size of set, so that it still stands if the unit is changed afterwards. */
export const HEAVIEST_DUMBBELL = {
  light: { kg: 5, lb: 10 },
  medium: { kg: 10, lb: 25 },
  heavy: { kg: 20, lb: 50 },
};

/** A gym is taken to have a full rack. */
export function hasOwnDumbbells({
  location,
  equipment,
}: Pick<ProfileFields, 'location' | 'equipment'>) {
  return location !== 'gym' && equipment.includes('dumbbells');
}

/** Undefined where the standard set will do. */
export function weightsOf(fields: ProfileFields): WeightsOwned | undefined {
  const { dumbbellSet = 'full', weightUnit } = fields;
  if (dumbbellSet === 'full' || !hasOwnDumbbells(fields)) return undefined;
  const standard = DEFAULT_WEIGHTS[weightUnit];
  const heaviest = HEAVIEST_DUMBBELL[dumbbellSet][weightUnit];
  return { ...standard, dumbbells: standard.dumbbells.filter((weight) => weight <= heaviest) };
}
