import { MathUtils } from 'three';

import { shapesOf, type Gear, type Shape } from '../gear/shapes';
import { solveBody, type Body, type Pose } from './body';

export interface View {
  /** 0 looks at the figure's right side, 90 at its front and -90 at its back. */
  turn: number;
  /** Degrees above level. */
  tilt?: number;
}

/**
 * A `rep` plays the keys forwards and then backwards, and a `hold` also waits on the last one.
 * `sides` treats the middle key as the rest between a left and a right rep. A `walk` only runs
 * forwards, and the camera keeps pace.
 */
export type Rhythm = 'rep' | 'quickRep' | 'hold' | 'sides' | 'walk';

interface Staging {
  rhythm: Rhythm;
  /** How far through the keys the still is taken, from 0 to 1. */
  still: number;
  /** The still leaves out the legs, so that the arms read at a small size. */
  hipsUp: boolean;
  /** Only the right arm or leg works, so only it is tinted. */
  leftRests: boolean;
}

const USUAL: Staging = { rhythm: 'rep', still: 1, hipsUp: false, leftRests: false };

interface Move<Name extends string> extends Partial<Staging> {
  view: View;
  /** Evenly spaced key poses, each a few named numbers. */
  keys: readonly Record<Name, number>[];
  pose(key: Record<Name, number>): Pose;
  gear?(body: Body, key: Record<Name, number>): Gear;
}

export interface Moment {
  body: Body;
  gear: Shape[];
}

export interface Demo extends Staging {
  view: View;
  /** The scene at a share of the way from the first key to the last. */
  at(share: number): Moment;
}

function keyAt<Name extends string>(keys: readonly Record<Name, number>[], share: number) {
  const place = share * (keys.length - 1);
  const [before, after] = [keys[Math.floor(place)], keys[Math.ceil(place)]];
  if (!before || !after) throw new RangeError(`No key pose at ${share} of the movement`);
  const key = { ...before };
  for (const name of Object.keys(key) as Name[]) {
    key[name] = MathUtils.lerp(before[name], after[name], place % 1);
  }
  return key;
}

export function demo<Name extends string>({ keys, pose, gear, ...staging }: Move<Name>): Demo {
  const at = (share: number) => {
    const key = keyAt(keys, share);
    const body = solveBody(pose(key));
    return { body, gear: shapesOf(gear?.(body, key) ?? []) };
  };
  return { ...USUAL, ...staging, at };
}
