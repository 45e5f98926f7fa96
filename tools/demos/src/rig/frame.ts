import type { Vector3 } from 'three';

import { turned, v } from './space';

/** A place with its own three directions. */
export interface Frame {
  origin: Vector3;
  forward: Vector3;
  up: Vector3;
  right: Vector3;
}

export const directionIn = ({ forward, up, right }: Frame, { x, y, z }: Vector3) =>
  v(0, 0).addScaledVector(forward, x).addScaledVector(up, y).addScaledVector(right, z);

export const pointIn = (frame: Frame, point: Vector3) =>
  directionIn(frame, point).add(frame.origin);

export const raised = (frame: Frame, distance: number): Frame => ({
  ...frame,
  origin: pointIn(frame, v(0, distance)),
});

const rotated = (frame: Frame, axis: Vector3, degrees: number): Frame => ({
  origin: frame.origin,
  forward: turned(frame.forward, axis, degrees),
  up: turned(frame.up, axis, degrees),
  right: turned(frame.right, axis, degrees),
});

export const tippedForward = (frame: Frame, degrees: number) =>
  rotated(frame, frame.right, -degrees);

export const turnedRight = (frame: Frame, degrees: number) => rotated(frame, frame.up, -degrees);
