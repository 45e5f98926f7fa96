import type { Vector3 } from 'three';

import { atZ, shift, v } from '../rig/space';
import type { Trunk } from '../rig/trunk';
import {
  eitherSide,
  floorBarUnder,
  floorRail,
  pedestal,
  post,
  rod,
  slab,
  type Extent,
  type Gear,
} from './shapes';
import { bar } from './weights';

export const BENCH_HEIGHT = 43;
const PADDING = 7;
const BENCH_WIDTH = 28;

export function bench([from, to]: Extent, top = BENCH_HEIGHT): Gear {
  const middle = top - PADDING / 2;
  return [
    slab(v(from, middle), v(to, middle), [BENCH_WIDTH, PADDING], 'pad'),
    [from + 10, to - 10].map((x) => pedestal(v(x, middle), 36)),
  ];
}

/** A bench that runs from the figure's left to its right. */
export function benchAcross(x: number, top = BENCH_HEIGHT): Gear {
  const middle = v(x, top - PADDING / 2);
  const half = BENCH_WIDTH / 2;
  return [
    slab(shift(middle, -half, 0), shift(middle, half, 0), [100, PADDING], 'pad'),
    eitherSide(atZ(middle, 38), (leg) => upright(leg, [-half, half])),
  ];
}

/** A seat under the hips, reaching this far towards the knees. */
export function seatUnder(trunk: Trunk, length = 26): Gear {
  const middle = shift(trunk.at(0), 0, -9.5 - PADDING / 2);
  return [
    slab(shift(middle, -13, 0), shift(middle, length, 0), [32, PADDING], 'pad'),
    pedestal(shift(middle, 4, 0)),
  ];
}

/** A propped pad behind the back, up to this height on the trunk. */
export function backrest(trunk: Trunk, height = 78): Gear {
  const behind = -11 - PADDING / 2;
  return [
    slab(trunk.at(0, behind), trunk.at(height, behind), [BENCH_WIDTH, PADDING], 'pad'),
    pedestal(trunk.at(45, behind - 4)),
  ];
}

/** A post on a foot that runs forwards and backwards. */
export function upright(top: Vector3, [behind, ahead]: Extent = [-28, 28]): Gear {
  return [post(top), floorRail([top.x + behind, top.x + ahead], top.z)];
}

/** Two uprights with hooks at `hooks`, and safety arms that end at `safeties`. */
export function rack(hooks: Vector3, safeties: Vector3): Gear {
  const reach = safeties.x - hooks.x;
  const way = Math.sign(reach);
  const halfWidth = 55;
  const side = (hook: Vector3) => [
    upright(shift(hook, 0, 16), [-16 * way, reach]),
    rod(hook, shift(hook, 10 * way, 0), 1.3, 'steel'),
    rod(shift(hook, 9 * way, -1), shift(hook, 11 * way, 5), 1.3, 'steel'),
    rod(v(hook.x, safeties.y, hook.z), atZ(safeties, hook.z), 1.8, 'frame'),
  ];
  return [eitherSide(atZ(hooks, halfWidth), side), floorBarUnder(hooks, 2 * halfWidth)];
}

/** A bar between two uprights, to hang from. */
export const fixedBar = (centre: Vector3): Gear => [
  bar(centre, 124),
  eitherSide(shift(centre, 0, 6, 62), (top) => upright(top)),
];

export const box = ([from, to]: Extent, height: number, width = 56) =>
  slab(v(from, height / 2), v(to, height / 2), [width, height], 'wood');

export const wall = ([from, to]: Extent, height: number) =>
  slab(v(from, height / 2), v(to, height / 2), [84, height], 'wall');

const WOODEN_POST = 8;

export const woodenPost = (top: Vector3) =>
  slab(shift(top, 0, -top.y), top, [WOODEN_POST, WOODEN_POST], 'wood');

/** The bench under a figure that lies with its hips at x = 0. */
export const flatBench = () => bench([-90, 16]);
