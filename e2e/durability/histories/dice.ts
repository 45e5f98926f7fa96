import { randomLcg } from 'd3-random';

export function seededDice(seed) {
  const random = randomLcg((seed * Math.SQRT2) % 1);
  const below = (limit) => Math.floor(random() * limit);
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (choices) => choices[below(choices.length)],
    newId: () => below(2 ** 32).toString(36),
  };
}
