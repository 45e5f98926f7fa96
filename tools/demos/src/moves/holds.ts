import { armAlong, bothArms } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, legAlong } from '../rig/legs';
import { FOREARM, HALF_SHOULDERS, LEFT_SIDE } from '../rig/skeleton';
import { along, DOWN, LEFT, RIGHT, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt, type Landmark } from '../rig/trunk';
import { onToes, palmOn } from './positions';

/** A shoulder that is propped on its elbow. */
const PROPPED = v(0, 34);
const SMALL_OF_BACK: Landmark = [6, -12];

export const HOLDS = {
  plank: demo({
    view: { turn: 20, tilt: 6 },
    rhythm: 'hold',
    keys: [{ lean: 78.5 }, { lean: 81.6 }],
    pose: ({ lean }) => ({
      trunk: trunkAt(PROPPED, { lean }, SHOULDERS),
      legs: bothLegs(onToes(-142.5, 78)),
      arms: bothArms(palmOn(v(FOREARM - 0.5, 0, 13), DOWN)),
    }),
  }),

  'side-plank': demo({
    view: { turn: -10, tilt: 10 },
    rhythm: 'hold',
    keys: [
      { lean: -54, topArm: 66 },
      { lean: -72, topArm: 172 },
    ],
    pose: ({ lean, topArm }) => {
      const chest = along(PROPPED, swung(90 - lean), HALF_SHOULDERS);
      const trunk = trunkAt(chest, { lean, roll: 90 }, SHOULDERS);
      const stacked = (x: number, y: number) => ({ ankle: v(x, y), knee: RIGHT, heel: 0 });
      const hand = along(trunk.shoulder(LEFT_SIDE), swung(topArm), 54.8);
      return {
        trunk,
        legs: [stacked(130.8, 7.4), stacked(133.9, 17)],
        arms: [palmOn(v(0, 0, FOREARM), DOWN, RIGHT), { hand, elbow: LEFT, open: { palm: RIGHT } }],
      };
    },
  }),

  'hollow-hold': demo({
    view: { turn: 18, tilt: 18 },
    rhythm: 'hold',
    keys: [
      { lean: -92, curl: 2, nod: 2, legs: 88, arms: 84 },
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
