import type { Vector3 } from 'three';

import { solveLimb, type Limb } from './limb';
import {
  ARM,
  ELBOW_TO_GRIP,
  FOREARM,
  RIGHT_SIDE,
  UPPER_ARM,
  type Pair,
  type Side,
} from './skeleton';
import { along, LEFT, mirror, normalTo, RIGHT, squareTo, towards, v } from './space';
import type { Trunk } from './trunk';

interface OpenHand {
  /** The way the palm faces. */
  palm: Vector3;
  /** They follow the forearm unless given. */
  fingers?: Vector3;
  /** The fingers curl round something too thick for a fist. */
  cupped?: boolean;
}

export interface ArmPose {
  /** The middle of a fist, or the wrist of an open hand. */
  hand: Vector3;
  /** The way the elbow points. */
  elbow: Vector3;
  /** Which way along the handle the thumb lies. Without it the grip is a hammer's. */
  thumb?: Vector3;
  open?: OpenHand;
}

export interface Arm extends Limb {
  pose: ArmPose;
  wrist: Vector3;
  fingers: Vector3;
  thumb: Vector3;
  palm: Vector3;
}

/** Where the right thumb points on a bar that lies across the body. */
export const OVERHAND = LEFT;
export const UNDERHAND = RIGHT;

/** A right arm from the directions of its two bones. They must differ a little. */
export function armAlong(trunk: Trunk, upper: Vector3, fore: Vector3, open?: OpenHand): ArmPose {
  const elbow = along(trunk.shoulder(RIGHT_SIDE), upper, UPPER_ARM);
  const hand = along(elbow, fore, open ? FOREARM : ELBOW_TO_GRIP);
  return { hand, open, elbow: towards(fore.clone().normalize(), upper.clone().normalize()) };
}

const NEARLY_LOCKED = ARM - 0.1;

function straightArm(trunk: Trunk, x: number, z: number, way: 1 | -1) {
  const shoulder = trunk.shoulder(RIGHT_SIDE);
  const rise = Math.sqrt(NEARLY_LOCKED ** 2 - (x - shoulder.x) ** 2 - (z - shoulder.z) ** 2);
  return v(x, shoulder.y + way * rise, z);
}

/** Where the right fist is when its arm hangs straight to the given x and z. */
export const hanging = (trunk: Trunk, x: number, z: number) => straightArm(trunk, x, z, -1);

/** Where the right fist is when its arm reaches straight up to the given x and z. */
export const lockedOut = (trunk: Trunk, x: number, z: number) => straightArm(trunk, x, z, 1);

/** Arms are posed as the right one. This gives the pose to the left. */
export const leftArm = ({ hand, elbow, thumb, open }: ArmPose): ArmPose => ({
  hand: mirror(hand),
  elbow: mirror(elbow),
  thumb: thumb && mirror(thumb),
  open: open && { ...open, palm: mirror(open.palm), fingers: open.fingers && mirror(open.fingers) },
});

export const bothArms = (right: ArmPose): Pair<ArmPose> => [right, leftArm(right)];

export function solveArm(trunk: Trunk, side: Side, pose: ArmPose): Arm {
  const lower = pose.open ? FOREARM : ELBOW_TO_GRIP;
  const limb = solveLimb(trunk.shoulder(side), pose.hand, [UPPER_ARM, lower], pose.elbow);
  const forearm = towards(limb.joint, limb.end);
  const arm = { ...limb, pose, wrist: along(limb.joint, forearm, FOREARM) };
  if (pose.open) {
    const fingers = (pose.open.fingers ?? forearm).clone().normalize();
    const palm = squareTo(pose.open.palm, fingers);
    return { ...arm, fingers, palm, thumb: normalTo(fingers, palm).multiplyScalar(side) };
  }
  const thumb = pose.thumb?.clone().normalize() ?? normalTo(forearm, limb.hinge);
  const fingers = squareTo(forearm, thumb);
  return { ...arm, fingers, thumb, palm: normalTo(thumb, fingers).multiplyScalar(side) };
}
