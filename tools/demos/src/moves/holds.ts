import { armAlong, bothArms } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, legAlong } from '../rig/legs';
import { FOREARM, HALF_SHOULDERS, LEFT_SIDE, UPPER_ARM } from '../rig/skeleton';
import { along, DOWN, LEFT, RIGHT, shift, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt, type Landmark } from '../rig/trunk';
import { onToes, palmOn } from './positions';

const ELBOW = v(0, 4);
const SMALL_OF_BACK: Landmark = [6, -12];

export const HOLDS = {
  plank: demo({
    view: { turn: 32, tilt: 8 },
    rhythm: 'hold',
    keys: [
      { lean: 91, upperArms: 17 },
      { lean: 81.6, upperArms: 0 },
    ],
    pose: ({ lean, upperArms }) => ({
      trunk: trunkAt(along(ELBOW, swung(upperArms), -UPPER_ARM), { lean }, SHOULDERS),
      legs: bothLegs(onToes(-142.5, 78)),
      arms: bothArms(palmOn(v(FOREARM - 0.5, 0, 13), DOWN)),
    }),
  }),

  'side-plank': demo({
    view: { turn: -32, tilt: 12 },
    rhythm: 'hold',
    keys: [
      { lean: -58, topArm: 66 },
      { lean: -72, topArm: 172 },
    ],
    pose: ({ lean, topArm }) => {
      const chest = along(shift(ELBOW, 0, UPPER_ARM), swung(90 - lean), HALF_SHOULDERS);
      const trunk = trunkAt(chest, { lean, roll: 90 }, SHOULDERS);
      const stacked = (x: number, y: number) => ({ ankle: v(x, y), knee: RIGHT, heel: 0 });
      const hand = along(trunk.shoulder(LEFT_SIDE), swung(topArm), 54.8);
      return {
        trunk,
        legs: [stacked(130.3, 7.4), stacked(133.9, 17)],
        arms: [palmOn(v(0, 0, FOREARM), DOWN, RIGHT), { hand, elbow: LEFT, open: { palm: RIGHT } }],
      };
    },
  }),

  'hollow-hold': demo({
    view: { turn: 30, tilt: 22 },
    rhythm: 'hold',
    keys: [
      { lean: -92, curl: 2, nod: 2, legs: 90, arms: 84 },
      { lean: -96, curl: 34, nod: 14, legs: 110, arms: 92 },
    ],
    pose: ({ legs, arms, ...posture }) => {
      const trunk = trunkAt(v(0, 0.4), posture, SMALL_OF_BACK);
      return {
        trunk,
        legs: bothLegs(legAlong(trunk, swung(legs, -2), swung(legs - 3, -2), 45)),
        arms: bothArms(armAlong(trunk, swung(arms, 7), swung(arms + 4, 7), { palm: DOWN })),
      };
    },
  }),
};
