import { MAX_LOAD_KG } from '../model/fields';
import type { WeightsOwned } from '../model/weights';
import { remembered } from '../units/lists';
import { fromKg } from '../units/measures';
import { roundTo } from '../units/numbers';

const DECIMALS = 2;

/**
 * Every total that the bar can be loaded to, in the plates' unit, with the plates for one side.
 * Light plates go first, so that a way with heavier ones replaces theirs.
 */
export const barLoadings = remembered(({ unit, bar, plates }: WeightsOwned) => {
  const heaviest = fromKg(MAX_LOAD_KG, unit);
  const loadings = new Map<number, readonly number[]>([[roundTo(bar, DECIMALS), []]]);

  for (const { weight, pairs } of [...plates].sort((a, b) => a.weight - b.weight)) {
    const withLighterPlates = [...loadings];
    for (let count = 1; count <= pairs; count++) {
      const added = Array<number>(count).fill(weight);
      for (const [before, side] of withLighterPlates) {
        const total = roundTo(before + 2 * count * weight, DECIMALS);
        if (total <= heaviest) loadings.set(total, [...added, ...side]);
      }
    }
  }
  return loadings;
});

/**
 * The plates for each side of the bar, heaviest first, in the unit that is stamped on them. Null
 * where the plates owned cannot make the load.
 */
export function platesPerSide(loadKg: number, weights: WeightsOwned): readonly number[] | null {
  return barLoadings(weights).get(roundTo(fromKg(loadKg, weights.unit), DECIMALS)) ?? null;
}
