import { rack, wall } from '../gear/furniture';
import { bandUnderFeet } from '../gear/lines';
import { dumbbell, HALF_KETTLEBELL_HANDLE, heavyBarbell, kettlebell } from '../gear/weights';
import { armAlong, bothArms, OVERHAND } from '../rig/arms';
import type { Body } from '../rig/body';
import { demo } from '../rig/demo';
import { bothLegs, planted } from '../rig/legs';
import { atZ, BACK, DOWN, LEFT, swung, UP, v } from '../rig/space';
import { trunkAt, type Landmark } from '../rig/trunk';
import { reaching, SHOULDER_WIDTH, squatting, standing } from './positions';

const ON_UPPER_BACK: Landmark = [51.5, -9.6];
const ON_COLLARBONES: Landmark = [53, 8.5];

const UPRIGHT_SQUAT = [
  { knees: 5, lean: 0, over: -5 },
  { knees: 66, lean: 20, over: -3 },
  { knees: 124, lean: 29, over: -4 },
];

const barbellAtRack = (body: Body) => [heavyBarbell(body), rack(v(48, 134), v(-14, 70))];

export const SQUATS = {
  'back-squat': demo({
    view: { turn: -38 },
    keys: [
      { knees: 5, lean: 10 },
      { knees: 64, lean: 30 },
      { knees: 122, lean: 39 },
    ],
    pose: ({ knees, lean }) => {
      const stance = { knees, lean, over: 0, nod: -lean / 3, reach: -2 };
      const { trunk, legs } = standing(stance, SHOULDER_WIDTH, ON_UPPER_BACK);
      const hand = atZ(trunk.at(...ON_UPPER_BACK), 41);
      const elbow = trunk.aim(v(-0.35, -1, 0.2));
      return { trunk, legs, arms: bothArms({ hand, elbow, thumb: OVERHAND }) };
    },
    gear: barbellAtRack,
  }),

  'front-squat': demo({
    view: { turn: 66 },
    keys: [
      { knees: 5, lean: -3 },
      { knees: 66, lean: 13 },
      { knees: 126, lean: 21 },
    ],
    pose: ({ knees, lean }) => {
      const stance = { knees, lean, over: 0, nod: -6 - lean / 2, reach: 4.5, shrug: -1 };
      const { trunk, legs } = standing(stance, SHOULDER_WIDTH, ON_COLLARBONES);
      const hand = atZ(trunk.at(...ON_COLLARBONES), 31);
      return { trunk, legs, arms: bothArms({ hand, elbow: v(1, -0.1, 0), thumb: OVERHAND }) };
    },
    gear: barbellAtRack,
  }),

  'goblet-squat': demo({
    view: { turn: 48 },
    keys: UPRIGHT_SQUAT,
    pose: (key) => {
      const { trunk, legs } = squatting(key);
      const open = { palm: LEFT, fingers: trunk.aim(v(0.1, 1, 0.25)) };
      const arm = { hand: trunk.at(37, 20, 6), elbow: v(0, -1, 0.2), open };
      return { trunk, legs, arms: bothArms(arm) };
    },
    gear: ({ trunk }) => dumbbell(trunk.at(36, 20.5), trunk.aim(UP)),
  }),

  'kettlebell-goblet-squat': demo({
    view: { turn: 55 },
    keys: UPRIGHT_SQUAT,
    pose: (key) => {
      const { trunk, legs } = squatting(key);
      const hand = trunk.at(42, 24, HALF_KETTLEBELL_HANDLE - 0.6);
      return {
        trunk,
        legs,
        arms: bothArms({ hand, elbow: v(0, -1, 0.2), thumb: trunk.aim(v(-0.5, 1)) }),
      };
    },
    gear: ({ trunk }) => kettlebell(trunk.at(47, 24), trunk.aim(DOWN)),
  }),

  'band-squat': demo({
    view: { turn: 45 },
    keys: UPRIGHT_SQUAT,
    pose: (key) => {
      const { trunk, legs } = squatting(key, planted(v(0, 0, 18), { out: 12 }));
      const arm = { hand: trunk.at(49, 11, 35), elbow: v(0.3, -1), thumb: OVERHAND };
      return { trunk, legs, arms: bothArms(arm) };
    },
    gear: bandUnderFeet,
  }),

  'bodyweight-squat': demo({
    view: { turn: 35 },
    keys: [
      { knees: 5, lean: 0, over: -4, arms: 6 },
      { knees: 64, lean: 23, over: -1, arms: 55 },
      { knees: 122, lean: 35, over: -1, arms: 86 },
    ],
    pose: (key) => {
      const { trunk, legs } = squatting(key);
      return { trunk, legs, arms: reaching(trunk, key.arms) };
    },
  }),

  'wall-sit': demo({
    view: { turn: 28 },
    rhythm: 'hold',
    keys: [{ hips: 78 }, { hips: 55 }],
    pose: ({ hips }) => {
      const trunk = trunkAt(v(12.5, hips), { lean: -2 });
      const arm = armAlong(trunk, swung(-11, 12), swung(-4, 12), { palm: BACK });
      return { trunk, legs: bothLegs(planted(v(62, 0, 14))), arms: bothArms(arm) };
    },
    gear: () => wall([-6, 0], 165),
  }),
};
