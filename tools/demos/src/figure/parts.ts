import { MathUtils, type Vector3 } from 'three';

import type { Arm } from '../rig/arms';
import type { Body } from '../rig/body';
import { pointIn, raised, tippedForward, type Frame } from '../rig/frame';
import type { Leg } from '../rig/legs';
import { ANKLE_TO_BALL, LEFT_SIDE, RIGHT_SIDE, type Side } from '../rig/skeleton';
import { normalTo, towards, v } from '../rig/space';
import type { PartName } from './profiles';

/** A part of the figure, placed: each of its ovals lies in the frame given for its distance. */
export interface Part {
  name: PartName;
  side?: Side;
  frameAt(along: number): Frame;
}

function bone(name: PartName, [from, to]: [Vector3, Vector3], hinge: Vector3, side: Side): Part {
  const up = towards(from, to);
  const outward = hinge.clone().multiplyScalar(side);
  const frame = { origin: from, up, forward: normalTo(hinge, up), right: outward };
  return { name, side, frameAt: (along) => raised(frame, along) };
}

/** When the heel lifts, the toes stay flat on what they stand on. */
function shoe({ sole, pose }: Leg): Part {
  const toeBend = pose.support ? Math.max(0, pose.heel) : 0;
  const frameAt = (along: number) => {
    const pastBall = along - ANKLE_TO_BALL;
    const bent = tippedForward(sole, -toeBend * MathUtils.smoothstep(pastBall, -6, 1));
    const origin = pointIn(bent, v(pastBall, 0));
    return { origin, forward: bent.up, up: bent.forward, right: bent.right };
  };
  return { name: 'shoe', frameAt };
}

const legParts = (leg: Leg, side: Side) => [
  bone('thigh', [leg.root, leg.joint], leg.hinge, side),
  bone('shin', [leg.joint, leg.end], leg.hinge, side),
  shoe(leg),
];

function armParts(arm: Arm, side: Side) {
  // An elbow points to the back of its limb, where a knee points to the front.
  const hinge = arm.hinge.clone().negate();
  return [
    bone('upperArm', [arm.root, arm.joint], hinge, side),
    bone('forearm', [arm.joint, arm.end], hinge, side),
  ];
}

export const partsOf = ({ trunk, legs, arms }: Body): Part[] => [
  { name: 'trunk', frameAt: trunk.frameAt },
  { name: 'neck', frameAt: (along) => raised(trunk.head, along) },
  { name: 'head', frameAt: (along) => raised(trunk.head, along) },
  ...legParts(legs[0], RIGHT_SIDE),
  ...legParts(legs[1], LEFT_SIDE),
  ...armParts(arms[0], RIGHT_SIDE),
  ...armParts(arms[1], LEFT_SIDE),
];
