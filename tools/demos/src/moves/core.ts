import { bandFromPost, ropeOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { armAlong, bothArms, leftArm } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, leftLeg, legAlong } from '../rig/legs';
import { DOWN, FORWARD, LEFT, swung, UP, v } from '../rig/space';
import { SHOULDERS, trunkAt } from '../rig/trunk';
import {
  ARM_ON_FLOOR,
  kneeling,
  looseArm,
  onBack,
  onToes,
  SHOULDER_WIDTH,
  standing,
} from './positions';

/** How far the right leg and the left leg have each moved, from 0 to 1. */
const ONE_SIDE_THEN_THE_OTHER = [
  { right: 0, left: 1 },
  { right: 0, left: 0 },
  { right: 1, left: 0 },
];

const HIGH_PULLEY = v(58, 180);

export const CORE = {
  'braced-march': demo({
    view: { turn: 42, tilt: 6 },
    rhythm: 'sides',
    keys: ONE_SIDE_THEN_THE_OTHER,
    pose: ({ right, left }) => {
      const trunk = trunkAt(v(-5, 92.8), { lean: 0 });
      const foot = (lift: number) => ({
        ...onToes(38 * lift ** 2, 18 * lift, 38 * lift),
        knee: FORWARD,
      });
      return { trunk, legs: [foot(right), leftLeg(foot(left))], arms: bothArms(looseArm(trunk)) };
    },
  }),

  'dead-bug': demo({
    view: { turn: 14, tilt: 26 },
    rhythm: 'sides',
    keys: ONE_SIDE_THEN_THE_OTHER,
    pose: ({ right, left }) => {
      const trunk = onBack();
      const leg = (long: number) => legAlong(trunk, swung(178 - 78 * long), swung(90 + 5 * long));
      const arm = (long: number) =>
        armAlong(trunk, swung(178 + 82 * long), swung(182 + 82 * long), { palm: LEFT });
      return {
        trunk,
        legs: [leg(right), leftLeg(leg(left))],
        arms: [arm(left), leftArm(arm(right))],
      };
    },
  }),

  'bird-dog': demo({
    view: { turn: 14, tilt: 20 },
    rhythm: 'sides',
    keys: ONE_SIDE_THEN_THE_OTHER,
    pose: ({ right, left }) => {
      const { trunk } = kneeling({ lean: 78.4, nod: 6 });
      const leg = (long: number) =>
        legAlong(trunk, swung(-88 * long), swung(-90 - 2 * long), 66 - 50 * long);
      const flat = { palm: DOWN, fingers: FORWARD };
      const arm = (long: number) =>
        armAlong(trunk, swung(96 * long - 2), swung(96 * long + 2), flat);
      return {
        trunk,
        legs: [leg(right), leftLeg(leg(left))],
        arms: [arm(left), leftArm(arm(right))],
      };
    },
  }),

  'reverse-crunch': demo({
    view: { turn: -12, tilt: 20 },
    keys: [
      { curl: 0, thighs: 176, shins: 88 },
      { curl: 14, thighs: 210, shins: 112 },
      { curl: 52, thighs: 246, shins: 148 },
    ],
    pose: ({ curl, thighs, shins }) => {
      const trunk = trunkAt(
        onBack().at(...SHOULDERS),
        { lean: -92.5 - curl, curl, nod: 2 },
        SHOULDERS,
      );
      return {
        trunk,
        legs: bothLegs(legAlong(trunk, swung(thighs), swung(shins))),
        arms: bothArms(ARM_ON_FLOOR),
      };
    },
  }),

  'cable-crunch': demo({
    view: { turn: 20, tilt: 6 },
    still: 0.7,
    keys: [
      { lean: 20, curl: 4, lifted: 0 },
      { lean: 32, curl: 64, lifted: 40 },
    ],
    pose: ({ lean, curl }) => {
      const { trunk, legs } = kneeling({ lean, curl, nod: 10 }, 18);
      return {
        trunk,
        legs,
        arms: bothArms({ hand: trunk.at(64, 11, 17), elbow: trunk.aim(v(1, -1, 0.1)) }),
      };
    },
    gear: (body, { lifted }) => [
      ropeOnCable(body, HIGH_PULLEY),
      cableTower(v(92, HIGH_PULLEY.y), HIGH_PULLEY, lifted),
    ],
  }),

  'pallof-press': demo({
    view: { turn: 42, tilt: 16 },
    keys: [{ ahead: 21 }, { ahead: 59 }],
    pose: ({ ahead }) => {
      const { trunk, legs } = standing({ knees: 26, lean: 6, over: -3 }, SHOULDER_WIDTH);
      const arm = { hand: trunk.at(38, ahead, 2.6), elbow: v(-0.2, -1, 0.5), thumb: UP };
      return { trunk, legs, arms: bothArms(arm) };
    },
    gear: (body) => bandFromPost(body, v(32, 125, -105)),
  }),
};
