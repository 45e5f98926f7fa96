import type { Vector3 } from 'three';

import { along, normalTo, squareTo, towards } from './space';

export interface Limb {
  root: Vector3;
  joint: Vector3;
  end: Vector3;
  /** The axis that the knee or elbow turns on. */
  hinge: Vector3;
}

/** Two-bone inverse kinematics. Bones never stretch: a limb stops short of a target too far away. */
export function solveLimb(
  root: Vector3,
  target: Vector3,
  [upper, lower]: readonly [number, number],
  jointPoints: Vector3,
): Limb {
  const line = towards(root, target);
  const span = Math.min(root.distanceTo(target), upper + lower);
  const outward = squareTo(jointPoints, line);
  const jointAlong = (span ** 2 + upper ** 2 - lower ** 2) / (2 * span);
  const jointOut = Math.sqrt(Math.max(0, upper ** 2 - jointAlong ** 2));
  return {
    root,
    joint: along(along(root, line, jointAlong), outward, jointOut),
    end: along(root, line, span),
    hinge: normalTo(line, outward),
  };
}
