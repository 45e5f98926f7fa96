import type { Vector3 } from 'three';

import type { Finish } from '../palette';
import { along, mirror, RIGHT, shift, v } from '../rig/space';

export interface Rod {
  kind: 'rod';
  finish: Finish;
  from: Vector3;
  to: Vector3;
  radius: number;
  /** A fist may close on it. */
  isHandle?: boolean;
}

export interface Slab {
  kind: 'slab';
  finish: Finish;
  from: Vector3;
  to: Vector3;
  width: number;
  thickness: number;
  /** The direction of the width. */
  across: Vector3;
}

export interface Cord {
  kind: 'cord';
  finish: Finish;
  points: Vector3[];
  radius: number;
}

interface Ball {
  kind: 'ball';
  finish: Finish;
  centre: Vector3;
  radius: number;
}

/** Equipment is plain data, so tests can measure it without drawing it. */
export type Shape = Rod | Slab | Cord | Ball;
export type Gear = Shape | readonly Gear[];

export const shapesOf = (gear: Gear): Shape[] => ('kind' in gear ? [gear] : gear.flatMap(shapesOf));

export function rod(from: Vector3, to: Vector3, radius: number, finish: Finish): Rod {
  return { kind: 'rod', from, to, radius, finish };
}

export function slab(
  from: Vector3,
  to: Vector3,
  [width, thickness]: readonly [number, number],
  finish: Finish,
  across = RIGHT,
): Slab {
  return { kind: 'slab', from, to, width, thickness, finish, across };
}

/** A smooth tube through the points. */
export function cord(points: Vector3[], radius: number, finish: Finish): Cord {
  return { kind: 'cord', points, radius, finish };
}

export function ball(centre: Vector3, radius: number, finish: Finish): Ball {
  return { kind: 'ball', centre, radius, finish };
}

/** A rod given by its middle. It lies across the body unless it has another axis. */
export const roller = (
  centre: Vector3,
  [length, radius]: readonly [number, number],
  finish: Finish,
  axis = RIGHT,
) => rod(along(centre, axis, -length / 2), along(centre, axis, length / 2), radius, finish);

export const handle = (bar: Rod): Rod => ({ ...bar, isHandle: true });

const TUBING = [5.5, 5.5] as const;
const HALF_TUBING = TUBING[0] / 2;

/** The square tubing that racks and machines are welded from. */
export const strut = (from: Vector3, to: Vector3) => slab(from, to, TUBING, 'frame');

export const post = (top: Vector3) => strut(shift(top, 0, -top.y), top);

export const crossbar = (centre: Vector3, length: number) =>
  roller(centre, [length, HALF_TUBING], 'frame');

export type Extent = readonly [fromX: number, toX: number];

export const floorRail = ([from, to]: Extent, z = 0) =>
  strut(v(from, HALF_TUBING, z), v(to, HALF_TUBING, z));

export const floorBarUnder = ({ x, z }: Vector3, length: number) =>
  crossbar(v(x, HALF_TUBING, z), length);

/** A post on a foot that lies across the floor. */
export const pedestal = (top: Vector3, footLength = 44): Gear => [
  post(top),
  floorBarUnder(top, footLength),
];

/** The same gear at a point and at its mirror image. */
export const eitherSide = (point: Vector3, make: (point: Vector3) => Gear): Gear => [
  make(point),
  make(mirror(point)),
];
