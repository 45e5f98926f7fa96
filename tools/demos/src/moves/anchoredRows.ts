import { bench, fixedBar, woodenPost } from '../gear/furniture';
import { bandUnderFeet, stirrupOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { eitherSide, floorRail, handle, rod, slab, strut } from '../gear/shapes';
import { bothArms, leftArm, OVERHAND } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs } from '../rig/legs';
import { along, atZ, swung, UP, v } from '../rig/space';
import { trunkAt } from '../rig/trunk';
import { onHeel, onStraightLegs } from './positions';

const ELBOWS_BACK = v(-1, -0.6, 0.5);
const LOW_PULLEY = v(118, 62);
const FOOT_REST = v(80, 16, 13);
const WAIST_HIGH_BAR = v(-100, 80);
const POST_X = 30;

export const ANCHORED_ROWS = {
  'seated-cable-row': demo({
    view: { turn: -22, tilt: 14 },
    keys: [
      { lean: 10, reach: 4, handsX: 68, handsY: 72, lifted: 0 },
      { lean: -6, reach: -3, handsX: 16, handsY: 68, lifted: 40 },
    ],
    pose: ({ lean, reach, handsX, handsY }) => ({
      trunk: trunkAt(v(0, 46), { lean, reach }),
      legs: bothLegs(onHeel(FOOT_REST, 62)),
      arms: bothArms({ hand: v(handsX, handsY, 8), elbow: ELBOWS_BACK, thumb: UP }),
    }),
    gear: ({ arms }, { lifted }) => [
      bench([-26, 34], 36),
      eitherSide(along(FOOT_REST, swung(62), 2), (heel) => [
        slab(along(heel, swung(152), -4), along(heel, swung(152), 30), [17, 3], 'iron'),
        strut(v(heel.x + 10, 0, heel.z), v(heel.x + 10, heel.y + 12, heel.z)),
      ]),
      floorRail([-16, 134]),
      arms.map((arm) => stirrupOnCable(arm, LOW_PULLEY)),
      cableTower(v(134, 150), LOW_PULLEY, lifted),
    ],
  }),

  'band-row': demo({
    view: { turn: -16, tilt: 18 },
    keys: [
      { lean: 6, reach: 3, handsX: 62, handsY: 34, wide: 15 },
      { lean: -4, reach: -3, handsX: 11, handsY: 35, wide: 21 },
    ],
    pose: ({ lean, reach, handsX, handsY, wide }) => ({
      trunk: trunkAt(v(0, 10.6), { lean, reach }),
      legs: bothLegs(onHeel(v(88, 0, 10), 72)),
      arms: bothArms({ hand: v(handsX, handsY, wide), elbow: v(-1, -0.6, 0.2), thumb: UP }),
    }),
    gear: bandUnderFeet,
  }),

  'doorframe-row': demo({
    view: { turn: -24 },
    still: 0.2,
    keys: [
      { lean: -17, reach: 3 },
      { lean: -3, reach: -3 },
    ],
    pose: ({ lean, reach }) => {
      const holding = (height: number) => ({
        hand: v(POST_X, height, 2.5),
        elbow: ELBOWS_BACK,
        thumb: UP,
      });
      return {
        ...onStraightLegs(onHeel(v(2, 0, 10), 0), lean, { reach }),
        arms: [holding(120), leftArm(holding(129))],
      };
    },
    gear: () => [
      handle(rod(v(POST_X, 0), v(POST_X, 198), 3.4, 'wood')),
      slab(v(POST_X - 4, 198), v(POST_X + 80, 198), [8, 8], 'wood'),
      woodenPost(v(POST_X + 76, 198)),
    ],
  }),

  'inverted-row': demo({
    view: { turn: 50, tilt: 22 },
    still: 0.6,
    keys: [
      { lean: -81.8, reach: 2 },
      { lean: -61, reach: -3 },
    ],
    pose: ({ lean, reach }) => ({
      ...onStraightLegs(onHeel(v(0, 0, 9), 58), lean, { reach }),
      arms: bothArms({
        hand: atZ(WAIST_HIGH_BAR, 29),
        elbow: v(0.6, -1, 0.6),
        thumb: OVERHAND,
      }),
    }),
    gear: () => fixedBar(WAIST_HIGH_BAR),
  }),
};
