import { MathUtils } from 'three';

import { cord, slab, type Gear } from '../gear/shapes';
import { dumbbells, kettlebell } from '../gear/weights';
import { armAlong, bothArms, leftArm } from '../rig/arms';
import type { Body } from '../rig/body';
import { demo } from '../rig/demo';
import { leftLeg } from '../rig/legs';
import { BACK, cos, DOWN, FORWARD, LEFT, sin, swung, v } from '../rig/space';
import { trunkAt, type Trunk } from '../rig/trunk';
import { loadedArm, looseArm, onToes, palmOn } from './positions';

const ONE_STRIDE = [{ phase: 0 }, { phase: 1 }];
const WALK_STRIDE = 92;
const CRAWL_STRIDE = 46;
/** The share of a stride that a foot spends on the ground. */
const GROUNDED = 0.6;

/** Where a foot is that lands at x = 0 at phase 0, and a stride further on at each whole phase. */
function footfall(phase: number, stride: number) {
  const within = MathUtils.euclideanModulo(phase, 1);
  const swing = MathUtils.smoothstep(within, GROUNDED, 1);
  const push = MathUtils.smoothstep(within, 0.3, GROUNDED + 0.05) * (1 - swing);
  return { x: stride * (Math.floor(phase) + swing), y: 5 * sin(180 * swing), push };
}

/** The right foot, and the left half a stride out of step. */
function footfalls(phase: number, stride: number) {
  const left = footfall(phase - 0.5, stride);
  return [footfall(phase, stride), { ...left, x: left.x + stride / 2 }] as const;
}

type Footfall = ReturnType<typeof footfall>;

function walking(phase: number) {
  const trunk = trunkAt(v(WALK_STRIDE * phase, 90.8 - 1.6 * cos(720 * phase)), { lean: 2 });
  const [right, left] = footfalls(phase, WALK_STRIDE);
  const foot = ({ x, y, push }: Footfall) => onToes(x + 30, 48 * push, y);
  return { trunk, legs: [foot(right), leftLeg(foot(left))] as const };
}

const MARK_SPACING = 46;

/** Lines that the figure passes over. They shrink away at the ends of the mat. */
function floorMarks({ trunk }: Body): Gear {
  const { x } = trunk.at(0);
  return [-1, 0, 1, 2].flatMap((index) => {
    const mark = (Math.floor(x / MARK_SPACING) + index) * MARK_SPACING;
    const width = 56 * (1 - MathUtils.smoothstep(Math.abs(mark - x), 40, 60));
    return width > 2 ? [slab(v(mark - 1.2, 0.1), v(mark + 1.2, 0.1), [width, 0.2], 'marking')] : [];
  });
}

const backpack = ({ at }: Trunk): Gear => [
  slab(at(10, 22), at(50, 22), [29, 18], 'cloth'),
  slab(at(12, 31), at(25, 31), [21, 7], 'cloth'),
  cord([at(49, 20, 5), at(55, 20, 3), at(55, 20, -3), at(49, 20, -5)], 0.9, 'iron'),
];

export const CARRIES = {
  'farmer-carry': demo({
    view: { turn: 28 },
    rhythm: 'walk',
    keys: ONE_STRIDE,
    pose: ({ phase }) => {
      const { trunk, legs } = walking(phase);
      return { trunk, legs, arms: bothArms(loadedArm(trunk)) };
    },
    gear: (body) => [dumbbells(body), floorMarks(body)],
  }),

  'suitcase-carry': demo({
    leftRests: true,
    view: { turn: 28 },
    rhythm: 'walk',
    keys: ONE_STRIDE,
    pose: ({ phase }) => {
      const { trunk, legs } = walking(phase);
      return {
        trunk,
        legs,
        arms: [armAlong(trunk, swung(-3, 11), swung(1, 11)), leftArm(looseArm(trunk))],
      };
    },
    gear: (body) => [kettlebell(body.arms[0].end, DOWN, FORWARD), floorMarks(body)],
  }),

  'bag-carry': demo({
    view: { turn: 30 },
    rhythm: 'walk',
    keys: ONE_STRIDE,
    pose: ({ phase }) => {
      const { trunk, legs } = walking(phase);
      const hugging = (height: number) => ({
        hand: trunk.at(height, 34, 13),
        elbow: v(0, -0.7, 1),
        open: { palm: BACK, fingers: LEFT },
      });
      return { trunk, legs, arms: [hugging(30), leftArm(hugging(39))] };
    },
    gear: (body) => [backpack(body.trunk), floorMarks(body)],
  }),

  'bear-crawl': demo({
    view: { turn: 22, tilt: 10 },
    rhythm: 'walk',
    keys: ONE_STRIDE,
    pose: ({ phase }) => {
      const trunk = trunkAt(v(CRAWL_STRIDE * phase, 56), { lean: 90.5, nod: -14 });
      const [right, left] = footfalls(phase, CRAWL_STRIDE);
      const foot = ({ x, y }: Footfall) => onToes(x - 32, 68, y);
      const hand = ({ x, y }: Footfall) => palmOn(v(x + 62, y, 19), BACK);
      return {
        trunk,
        legs: [foot(right), leftLeg(foot(left))],
        arms: [hand(left), leftArm(hand(right))],
      };
    },
    gear: floorMarks,
  }),
};
