import { Quaternion, type Vector3 } from 'three';

import { pointIn, type Frame } from '../rig/frame';
import {
  between,
  cos,
  DOWN,
  normalTo,
  RIGHT,
  sharesIn,
  sin,
  squareTo,
  towards,
  UP,
  v,
  along,
  FORWARD,
  BACK,
} from '../rig/space';
import type { Rod, Shape, Slab } from './shapes';

/** Centred on the shape, with its length running up and its width to the right. */
export function frameOf(shape: Rod | Slab): Frame {
  const up = towards(shape.from, shape.to);
  const right =
    shape.kind === 'slab'
      ? squareTo(shape.across, up)
      : RIGHT.clone().applyQuaternion(new Quaternion().setFromUnitVectors(UP, up));
  return { origin: between(shape.from, shape.to), up, right, forward: normalTo(up, right) };
}

function rimOf(shape: Rod | Slab) {
  if (shape.kind === 'rod') {
    return sharesIn(12).map((turn) =>
      v(cos(360 * turn), 0, sin(360 * turn)).setLength(shape.radius),
    );
  }
  const [x, z] = [shape.thickness / 2, shape.width / 2];
  return [v(x, 0, z), v(x, 0, -z), v(-x, 0, z), v(-x, 0, -z)];
}

/** The outermost points of a shape. */
export function cornersOf(shape: Shape): Vector3[] {
  if (shape.kind === 'cord') return shape.points;
  if (shape.kind === 'ball') {
    return [UP, DOWN, FORWARD, BACK].map((way) => along(shape.centre, way, shape.radius));
  }
  const frame = frameOf(shape);
  const rim = rimOf(shape);
  return [shape.from, shape.to].flatMap((origin) =>
    rim.map((point) => pointIn({ ...frame, origin }, point)),
  );
}
