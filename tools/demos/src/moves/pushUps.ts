import { box } from '../gear/furniture';
import { eitherSide, floorRail, post } from '../gear/shapes';
import { bar } from '../gear/weights';
import { bothArms } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, legAlong } from '../rig/legs';
import { FORWARD, shift, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt } from '../rig/trunk';
import { onStraightLegs, onToes, palmOn } from './positions';

const ELBOWS_BACK = v(-1, 0.5, 0.55);
const DIP_BAR = v(0, 112, 27);

export const PUSH_UPS = {
  'incline-push-up': demo({
    view: { turn: 16, tilt: 10 },
    still: 0,
    keys: [
      { lean: 37.5, heel: 36 },
      { lean: 53.5, heel: 48 },
    ],
    pose: ({ lean, heel }) => ({
      ...onStraightLegs(onToes(0, heel), lean),
      arms: bothArms(palmOn(v(108, 70, 27), v(-1, 0, 0.6))),
    }),
    gear: () => box([104, 141], 70, 74),
  }),

  'push-up': demo({
    view: { turn: 32, tilt: 12 },
    still: 0.3,
    keys: [{ lean: 71.5 }, { lean: 86 }],
    pose: ({ lean }) => ({
      ...onStraightLegs(onToes(0, 75), lean, { nod: -6 }),
      arms: bothArms(palmOn(v(129, 0, 26), ELBOWS_BACK)),
    }),
  }),

  'decline-push-up': demo({
    view: { turn: 28, tilt: 10 },
    still: 0.3,
    keys: [{ lean: 88.8 }, { lean: 101.5 }],
    pose: ({ lean }) => ({
      ...onStraightLegs(onToes(0, 88, 40), lean, { nod: -12 }),
      arms: bothArms(palmOn(v(138, 0, 26), ELBOWS_BACK)),
    }),
    gear: () => box([-14, 22], 40),
  }),

  'pike-push-up': demo({
    view: { turn: 14 },
    still: 0.3,
    keys: [
      { legs: 23.5, lean: 135.5, shrug: 3 },
      { legs: 48.5, lean: 141, shrug: 0 },
    ],
    pose: ({ legs, ...posture }) => ({
      ...onStraightLegs(onToes(0, 45), legs, posture),
      arms: bothArms(palmOn(v(80, 0, 24), v(-1, 0.3, 0.4))),
    }),
  }),

  dip: demo({
    view: { turn: 30 },
    keys: [
      { shouldersX: 3, shouldersY: 173, lean: 10 },
      { shouldersX: 19, shouldersY: 142, lean: 30 },
    ],
    pose: ({ shouldersX, shouldersY, lean }) => {
      const trunk = trunkAt(v(shouldersX, shouldersY), { lean, nod: -lean / 2 }, SHOULDERS);
      const arm = { hand: DIP_BAR, elbow: v(-1, 0, 0.15), thumb: FORWARD };
      return {
        trunk,
        legs: bothLegs(legAlong(trunk, swung(8), swung(-62), 30)),
        arms: bothArms(arm),
      };
    },
    gear: () =>
      eitherSide(DIP_BAR, (grip) => [
        bar(grip, 96, FORWARD),
        [-46, 46].map((x) => post(shift(grip, x, 2))),
        floorRail([-56, 56], grip.z),
      ]),
  }),
};
