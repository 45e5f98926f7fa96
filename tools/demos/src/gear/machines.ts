import type { Vector3 } from 'three';

import type { Body } from '../rig/body';
import { along, atZ, normalTo, shift, towards, v } from '../rig/space';
import { upright } from './furniture';
import { cable } from './lines';
import { crossbar, eitherSide, rod, roller, slab, type Gear } from './shapes';
import { bar } from './weights';

const PLATES = 10;
const RESTING_PLATES = 4;
const PLATE_PITCH = 5;
const HALF_TOWER = 19;

/** A weight stack in its frame, with the chosen plates lifted by this much. */
export function weightStack(top: Vector3, lifted: number): Gear {
  const level = (index: number) =>
    v(top.x, 6 + index * PLATE_PITCH + (index < RESTING_PLATES ? 0 : lifted), top.z);
  const plates = Array.from({ length: PLATES }, (_, index) =>
    slab(shift(level(index), -7, 0), shift(level(index), 7, 0), [28, PLATE_PITCH - 0.7], 'iron'),
  );
  return [
    plates,
    cable(level(0), top),
    crossbar(top, 2 * HALF_TOWER),
    [HALF_TOWER, -HALF_TOWER].map((z) => upright(shift(top, 0, 3, z), [-14, 14])),
  ];
}

/** A stack whose cable leaves from a pulley on a bracket. */
export function cableTower(top: Vector3, pulley: Vector3, lifted: number): Gear {
  const mount = v(top.x, pulley.y, top.z);
  return [
    weightStack(top, lifted),
    crossbar(mount, 2 * HALF_TOWER),
    rod(mount, pulley, 2.4, 'frame'),
    roller(pulley, [5.5, 5.5], 'iron'),
    roller(pulley, [7, 1.6], 'steel'),
  ];
}

export const lever = (pivot: Vector3, end: Vector3): Gear => [
  rod(atZ(pivot, end.z), along(end, towards(atZ(pivot, end.z), end), 3), 2.3, 'iron'),
  roller(atZ(pivot, end.z), [6, 5], 'iron'),
];

const LEVER_OUTSIDE_HAND = 11;

/** A lever from the pivot to each hand, with a handle that points inwards. */
export function pressArms({ arms: [right] }: Body, pivot: Vector3): Gear {
  const end = shift(right.pose.hand, 0, 0, LEVER_OUTSIDE_HAND);
  return [
    crossbar(pivot, 2 * end.z),
    eitherSide(end, (each) => lever(pivot, each)),
    eitherSide(right.pose.hand, (hand) => bar(hand, 2 * LEVER_OUTSIDE_HAND)),
  ];
}

/** A roller on a lever that turns at the knees: ahead of the shins, or behind them below zero. */
export function shinRoller({ legs: [{ joint, end, hinge }] }: Body, ahead: number): Gear {
  const up = towards(end, joint);
  const centre = atZ(along(along(end, up, 8), normalTo(up, hinge), ahead), 0);
  return [roller(centre, [44, 5.5], 'pad'), lever(joint, atZ(centre, -24))];
}
