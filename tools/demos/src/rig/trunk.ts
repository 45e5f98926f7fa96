import type { Vector3 } from 'three';

import { directionIn, pointIn, raised, tippedForward, turnedRight, type Frame } from './frame';
import { HALF_HIPS, HALF_SHOULDERS, NECK_HEIGHT, SHOULDER_HEIGHT, type Side } from './skeleton';
import { FORWARD, RIGHT, UP, v } from './space';

export interface Posture {
  /** Of the pelvis: 0 is upright, 90 face down, -90 face up. */
  lean: number;
  /** Turns the whole trunk to its right, about the spine. */
  roll?: number;
  /** Rounds the spine; below zero arches it. */
  curl?: number;
  nod?: number;
  /** Centimetres that the shoulders rise. */
  shrug?: number;
  /** Centimetres that the shoulders come forward. */
  reach?: number;
}

export interface Trunk {
  head: Frame;
  frameAt(height: number): Frame;
  at(height: number, forward?: number, right?: number): Vector3;
  hip(side: Side): Vector3;
  shoulder(side: Side): Vector3;
  /** Turns a direction as the chest sees it into one in the room. */
  aim(direction: Vector3): Vector3;
}

export type Landmark = readonly [height: number, forward: number];
const HIPS: Landmark = [0, 0];
export const SHOULDERS: Landmark = [SHOULDER_HEIGHT, 0];

/** The spine shares its bend evenly among these heights; the pelvis and upper ribs stay rigid. */
const VERTEBRAE = Array.from({ length: 32 }, (_, index) => 7 + index);

function spine(hips: Vector3, { lean, roll = 0, curl = 0 }: Posture) {
  const upright = { origin: hips, forward: FORWARD, up: UP, right: RIGHT };
  const pelvis = { height: 0, frame: turnedRight(tippedForward(upright, lean), roll) };
  let below = pelvis;
  const joints = VERTEBRAE.map((height) => {
    const bent = tippedForward(raised(below.frame, height - below.height), curl / VERTEBRAE.length);
    below = { height, frame: bent };
    return below;
  });
  return (height: number) => {
    const joint = joints.findLast((each) => each.height <= height) ?? pelvis;
    return raised(joint.frame, height - joint.height);
  };
}

/** A trunk in the given posture, placed so that its landmark lies at the given point. */
export function trunkAt(place: Vector3, posture: Posture, [height, forward] = HIPS): Trunk {
  const fromHips = pointIn(spine(v(0, 0), posture)(height), v(forward, 0));
  const frameAt = spine(place.clone().sub(fromHips), posture);
  const { nod = 0, shrug = 0, reach = 0 } = posture;
  const chest = frameAt(SHOULDER_HEIGHT);
  return {
    frameAt,
    head: tippedForward(frameAt(NECK_HEIGHT), nod),
    at: (level, ahead = 0, right = 0) => pointIn(frameAt(level), v(ahead, 0, right)),
    hip: (side) => pointIn(frameAt(0), v(0, 0, side * HALF_HIPS)),
    shoulder: (side) => pointIn(chest, v(reach, shrug, side * HALF_SHOULDERS)),
    aim: (direction) => directionIn(chest, direction),
  };
}
