import { DEFAULT_WEIGHTS, roundTo, type WeightsOwned } from '@plimsoll/training';

export type Rack = 'dumbbells' | 'kettlebells';

const COMMON_PLATES = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5, 1.25] };

export function lightestFirst(...lists: readonly number[][]): number[] {
  return [...new Set(lists.flat())].sort((a, b) => a - b);
}

/** The plates to offer, heaviest first: the common ones, and any other that is owned. */
export function plateSizes({ unit, plates }: WeightsOwned): number[] {
  return lightestFirst(
    COMMON_PLATES[unit],
    plates.map(({ weight }) => weight),
  ).reverse();
}

export function pairsOf({ plates }: WeightsOwned, size: number): number {
  return plates.find(({ weight }) => weight === size)?.pairs ?? 0;
}

export function withPairsAdded(weights: WeightsOwned, size: number, count: number): WeightsOwned {
  const others = weights.plates.filter(({ weight }) => weight !== size);
  const plates = [...others, { weight: size, pairs: pairsOf(weights, size) + count }]
    .filter(({ pairs }) => pairs > 0)
    .sort((a, b) => b.weight - a.weight);
  return { ...weights, plates };
}

export function withAdded(weights: WeightsOwned, rack: Rack, size: number): WeightsOwned {
  return { ...weights, [rack]: lightestFirst(weights[rack], [size]) };
}

export function withToggled(weights: WeightsOwned, rack: Rack, size: number): WeightsOwned {
  if (!weights[rack].includes(size)) return withAdded(weights, rack, size);
  return { ...weights, [rack]: weights[rack].filter((other) => other !== size) };
}

/** The heaviest is always in it, also where the last step is a short one. */
export function rangeOf(lightest: number, heaviest: number, step: number): number[] {
  const length = Math.ceil((heaviest - lightest) / step);
  const lighter = Array.from({ length }, (_, index) => roundTo(lightest + index * step, 2));
  return lightestFirst(lighter, [heaviest]);
}

export function isStandardSet(weights: WeightsOwned): boolean {
  // As lists, since the server hands an object back with its keys in another order.
  const contents = ({ bar, plates, dumbbells, kettlebells, stackStep }: WeightsOwned) =>
    JSON.stringify([
      bar,
      plates.map(({ weight, pairs }) => [weight, pairs]),
      dumbbells,
      kettlebells,
      stackStep,
    ]);
  return contents(weights) === contents(DEFAULT_WEIGHTS[weights.unit]);
}
