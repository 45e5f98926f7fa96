import type { Vector3 } from 'three';

import type { Arm } from '../rig/arms';
import type { Body } from '../rig/body';
import { pointIn } from '../rig/frame';
import { along, shift, towards, v } from '../rig/space';
import { woodenPost } from './furniture';
import { ball, cord, handle, rod, roller, type Gear } from './shapes';
import { bar } from './weights';

const BAND_RADIUS = 1.25;

/** A taut band through the points. */
const band = (...points: Vector3[]): Gear =>
  points.slice(1).map((_, index) => cord(points.slice(index, index + 2), BAND_RADIUS, 'band'));

const bandEnd = ({ end, thumb }: Arm) => handle(roller(end, [12, 1.7], 'band', thumb));

/** A band from the right fist to the left, by way of the points. */
export const bandInHands = ({ arms: [right, left] }: Body, ...via: Vector3[]): Gear => [
  band(right.end, ...via, left.end),
  bandEnd(right),
  bandEnd(left),
];

export function bandUnderFeet(body: Body): Gear {
  const [right, left] = body.legs;
  const besideArch = (z: number) => v(-4, BAND_RADIUS, z);
  return bandInHands(
    body,
    pointIn(right.sole, besideArch(6.5)),
    pointIn(left.sole, besideArch(-6.5)),
  );
}

export const bandFromPost = (body: Body, knot: Vector3): Gear => [
  woodenPost(shift(knot, 0, 12)),
  rod(shift(knot, 0, -2), shift(knot, 0, 2), 6.2, 'band'),
  bandInHands(body, knot),
];

export const cable = (from: Vector3, to: Vector3) => rod(from, to, 0.55, 'steel');

export const barOnCable = (centre: Vector3, length: number, pulley: Vector3): Gear => [
  bar(centre, length),
  cable(centre, pulley),
];

export function stirrupOnCable({ end, thumb }: Arm, pulley: Vector3): Gear {
  const grip = bar(end, 13, thumb);
  const clip = along(end, towards(end, pulley), 13);
  return [grip, cable(grip.from, clip), cable(grip.to, clip), cable(clip, pulley)];
}

const HALF_ROPE = 36;

/** The clip comes nearer as the hands spread, since the rope keeps its length. */
export function ropeOnCable({ arms }: Body, pulley: Vector3): Gear {
  const { x, y, z } = arms[0].end;
  const clip = along(v(x, y), towards(v(x, y), pulley), Math.sqrt(HALF_ROPE ** 2 - z ** 2));
  const ends = arms.map(({ end }) => {
    const knob = along(end, towards(clip, end), 6);
    return [handle(rod(clip, knob, 1.4, 'wood')), ball(knob, 2.5, 'iron')];
  });
  return [ends, ball(clip, 2.2, 'steel'), cable(clip, pulley)];
}
