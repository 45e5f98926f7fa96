import { anyOf, followedBy, near } from '../phrases';

const VEHICLE = anyOf('car, van, bus, truck, lorry, (?:motor)?bike, cyclist, driver');
const BAR = anyOf('bar, barbell, weight');
const HELD_DOWN = anyOf('pinned, trapped, stuck');
const SNAKE = anyOf('(?:rattle)?snake, adder, viper, copperhead');
const WATER = anyOf('pool, water, lake, river, sea, canal');

/** These need care whatever the symptoms are so far. */
export const ACCIDENTS = [
  followedBy(anyOf('(?:hit|struck|clipped|run over|knocked \\w+) by'), VEHICLE, 1),
  followedBy(VEHICLE, anyOf('(?:hit|struck|clipped|knocked|ran over|ran into) (?:me|him|her)'), 1),
  followedBy(followedBy(HELD_DOWN, anyOf('under'), 0), BAR, 1),
  followedBy(
    followedBy(BAR, HELD_DOWN, 1),
    anyOf('across \\w+ (?:throat|neck), on (?:his|her) (?:throat|neck|chest)'),
    0,
  ),
  followedBy(SNAKE, anyOf('bite, (?:bit|bitten|got) (?:me|my|him|his|her)'), 1),
  followedBy(anyOf('(?:bit|bitten) by'), SNAKE, 2),
  anyOf('electrocuted, (?:hit|struck) by lightning, lightning (?:hit|struck)'),
  followedBy(anyOf('(?:pulled|dragged) (?:him|her|someone) (?:out of|from)'), WATER, 1),
  anyOf('(?:nearly|almost) drowned(?! in), carbon monoxide'),
  near(
    anyOf('swallowed (?:half|most|loads|lots|a (?:load|lot|bunch|handful))'),
    anyOf('pills, tablets, meds'),
    4,
  ),
  followedBy(anyOf('swallowed, drank, drunk'), anyOf('bleach, poison, antifreeze'), 2),
];
