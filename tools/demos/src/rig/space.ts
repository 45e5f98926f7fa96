import { MathUtils, Vector3 } from 'three';

/** Lengths are centimetres and angles degrees. A standing figure faces +x; +z is to its right. */
export const v = (x: number, y: number, z = 0) => new Vector3(x, y, z);

export const FORWARD = v(1, 0);
export const BACK = v(-1, 0);
export const UP = v(0, 1);
export const DOWN = v(0, -1);
export const RIGHT = v(0, 0, 1);
export const LEFT = v(0, 0, -1);

export const sin = (degrees: number) => Math.sin(MathUtils.degToRad(degrees));
export const cos = (degrees: number) => Math.cos(MathUtils.degToRad(degrees));

// Vector3's own methods change it in place. These don't, so poses can share points.
export const shift = (point: Vector3, x: number, y: number, z = 0) => v(x, y, z).add(point);
export const atZ = (point: Vector3, z: number) => v(point.x, point.y, z);
export const mirror = (point: Vector3) => atZ(point, -point.z);
export const between = (from: Vector3, to: Vector3, share = 0.5) => from.clone().lerp(to, share);
export const towards = (from: Vector3, to: Vector3) => to.clone().sub(from).normalize();
export const normalTo = (a: Vector3, b: Vector3) => a.clone().cross(b).normalize();

export const along = (point: Vector3, direction: Vector3, distance: number) =>
  direction.clone().setLength(distance).add(point);

/** The direction nearest to the given one that makes a right angle with the axis. */
export const squareTo = (direction: Vector3, axis: Vector3) =>
  direction.clone().projectOnPlane(axis).normalize();

export const turned = (direction: Vector3, axis: Vector3, degrees: number) =>
  direction.clone().applyAxisAngle(axis, MathUtils.degToRad(degrees));

/** A pendulum's direction: 0 is down, 90 forward, 180 up. `out` tips it towards the right. */
export const swung = (degrees: number, out = 0) =>
  v(sin(degrees) * cos(out), -cos(degrees) * cos(out), sin(out));

/** From 0 to 1 in equal steps, both ends included. */
export const sharesIn = (steps: number) =>
  Array.from({ length: steps + 1 }, (_, step) => step / steps);
