import { benchAcross } from '../gear/furniture';
import { roller } from '../gear/shapes';
import { dumbbell, lightBarbell } from '../gear/weights';
import { bothArms, OVERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { bothLegs, leftLeg, legAlong, planted } from '../rig/legs';
import { DOWN, RIGHT, swung, v } from '../rig/space';
import { trunkAt, type Landmark } from '../rig/trunk';
import { ARM_ON_FLOOR, FOOT_NEAR_HIPS, onBack, onHeel } from './positions';

const SHOULDER_BLADES: Landmark = [39, -10.5];
const BENCH_EDGE = v(0, 38);

export const BRIDGES = {
  'hip-thrust': demo({
    view: { turn: 50, tilt: 18 },
    keys: [
      { lean: -48, nod: 8, barHeight: 9 },
      { lean: -90, nod: 34, barHeight: 1 },
    ],
    pose: ({ lean, nod, barHeight }) => {
      const trunk = trunkAt(BENCH_EDGE, { lean, nod }, SHOULDER_BLADES);
      const foot = planted(v(88, 0, 17), { out: 12, knee: v(0.5, 1, 0.2) });
      const arm = { hand: trunk.at(barHeight, 13.5, 31), elbow: v(-0.3, -0.3, 1), thumb: OVERHAND };
      return { trunk, legs: bothLegs(foot), arms: bothArms(arm) };
    },
    gear: (body) => [
      lightBarbell(body),
      roller(betweenHands(body), [38, 4], 'pad'),
      benchAcross(-12, BENCH_EDGE.y),
    ],
  }),

  'dumbbell-glute-bridge': demo({
    view: { turn: 24, tilt: 26 },
    keys: [{ bridge: 0 }, { bridge: 25 }],
    pose: ({ bridge }) => {
      const trunk = onBack(bridge);
      const open = { palm: trunk.aim(DOWN), fingers: trunk.aim(v(0.8, -0.6)), cupped: true };
      const arm = { hand: trunk.at(20, 16.4, 11.5), elbow: v(0.4, -0.7, 1), open };
      return { trunk, legs: bothLegs(FOOT_NEAR_HIPS), arms: bothArms(arm) };
    },
    gear: ({ trunk }) => dumbbell(trunk.at(8.5, 16.5), RIGHT),
  }),

  'glute-bridge': demo({
    view: { turn: 14, tilt: 12 },
    keys: [{ bridge: 0 }, { bridge: 25 }],
    pose: ({ bridge }) => ({
      trunk: onBack(bridge),
      legs: bothLegs(FOOT_NEAR_HIPS),
      arms: bothArms(ARM_ON_FLOOR),
    }),
  }),

  'single-leg-glute-bridge': demo({
    leftRests: true,
    view: { turn: 14, tilt: 12 },
    keys: [
      { bridge: 0, freeLeg: 145 },
      { bridge: 25, freeLeg: 124 },
    ],
    pose: ({ bridge, freeLeg }) => {
      const trunk = onBack(bridge);
      const free = leftLeg(legAlong(trunk, swung(freeLeg), swung(freeLeg - 5)));
      return { trunk, legs: [FOOT_NEAR_HIPS, free], arms: bothArms(ARM_ON_FLOOR) };
    },
  }),

  'hamstring-walkout': demo({
    view: { turn: 14, tilt: 12 },
    still: 0.5,
    keys: [
      { bridge: 20, right: 82, rightLift: 0, left: 82, leftLift: 0 },
      { bridge: 20, right: 91, rightLift: 4, left: 82, leftLift: 0 },
      { bridge: 19, right: 100, rightLift: 0, left: 82, leftLift: 0 },
      { bridge: 18, right: 100, rightLift: 0, left: 101, leftLift: 5 },
      { bridge: 16, right: 100, rightLift: 0, left: 120, leftLift: 0 },
      { bridge: 14, right: 116, rightLift: 5, left: 120, leftLift: 0 },
      { bridge: 12, right: 131, rightLift: 0, left: 120, leftLift: 0 },
      { bridge: 11, right: 131, rightLift: 0, left: 126, leftLift: 4 },
      { bridge: 11, right: 131, rightLift: 0, left: 131, leftLift: 0 },
    ],
    pose: ({ bridge, right, rightLift, left, leftLift }) => ({
      trunk: onBack(bridge),
      legs: [onHeel(v(right, rightLift, 11), 48), leftLeg(onHeel(v(left, leftLift, 11), 48))],
      arms: bothArms(ARM_ON_FLOOR),
    }),
  }),
};
