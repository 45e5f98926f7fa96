import type { Vector3 } from 'three';

import { pointIn, tippedForward, turnedRight, type Frame } from './frame';
import { solveLimb, type Limb } from './limb';
import {
  ANKLE_HEIGHT,
  ANKLE_TO_BALL,
  MID_FOOT_TO_BALL,
  RIGHT_SIDE,
  SHIN,
  THIGH,
  type Pair,
  type Side,
} from './skeleton';
import { along, FORWARD, mirror, normalTo, RIGHT, towards, UP, v } from './space';
import type { Trunk } from './trunk';

export interface LegPose {
  ankle: Vector3;
  /** The way the knee points. */
  knee: Vector3;
  /** What the foot stands on, centred on the ball of the foot. A foot in the air has none. */
  support?: Frame;
  /** Degrees that the heel lifts, or that a foot in the air points. */
  heel: number;
}

export interface Leg extends Limb {
  pose: LegPose;
  /** Centred on the ball of the foot. */
  sole: Frame;
}

interface Footing {
  /** Degrees that the toes turn out. */
  out?: number;
  heel?: number;
  /** Degrees that the surface rises towards the toes. */
  slope?: number;
  knee?: Vector3;
}

const BALL_TO_ANKLE = v(-ANKLE_TO_BALL, ANKLE_HEIGHT);

/** A right foot with its middle on the given spot. The knee follows the toes unless told not to. */
export function planted(midFoot: Vector3, footing: Footing = {}): LegPose {
  const { out = 8, heel = 0, slope = 0, knee } = footing;
  const level = { origin: midFoot, forward: FORWARD, up: UP, right: RIGHT };
  const print = turnedRight(tippedForward(level, -slope), out);
  const support = { ...print, origin: pointIn(print, v(MID_FOOT_TO_BALL, 0)) };
  return {
    support,
    heel,
    ankle: pointIn(tippedForward(support, heel), BALL_TO_ANKLE),
    knee: knee ?? along(print.forward, print.up, 0.3),
  };
}

/** A right leg off the ground, from the directions of its two bones. They must differ a little. */
export function legAlong(trunk: Trunk, thigh: Vector3, shin: Vector3, heel = 15): LegPose {
  const ankle = along(along(trunk.hip(RIGHT_SIDE), thigh, THIGH), shin, SHIN);
  return { ankle, knee: towards(shin, thigh), heel };
}

/** Legs are posed as the right one. This gives the pose to the left. */
export const leftLeg = ({ ankle, knee, heel, support }: LegPose): LegPose => ({
  ankle: mirror(ankle),
  knee: mirror(knee),
  heel,
  support: support && {
    origin: mirror(support.origin),
    forward: mirror(support.forward),
    up: mirror(support.up),
    right: mirror(support.right).negate(),
  },
});

export const bothLegs = (right: LegPose): Pair<LegPose> => [right, leftLeg(right)];

export function solveLeg(trunk: Trunk, side: Side, pose: LegPose): Leg {
  const limb = solveLimb(trunk.hip(side), pose.ankle, [THIGH, SHIN], pose.knee);
  const up = towards(limb.end, limb.joint);
  const level = pose.support ?? { forward: normalTo(up, limb.hinge), up, right: limb.hinge };
  const atAnkle = tippedForward({ ...level, origin: limb.end }, pose.heel);
  const ball = pointIn(atAnkle, BALL_TO_ANKLE.clone().negate());
  return { ...limb, pose, sole: { ...atAnkle, origin: ball } };
}
