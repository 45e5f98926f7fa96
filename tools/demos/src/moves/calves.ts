import { wall } from '../gear/furniture';
import { weightStack } from '../gear/machines';
import { crossbar, eitherSide, handle, rod, slab } from '../gear/shapes';
import { bothArms, leftArm } from '../rig/arms';
import { demo } from '../rig/demo';
import { leftLeg, legAlong, planted } from '../rig/legs';
import { BACK, DOWN, FORWARD, shift, swung, UP, v } from '../rig/space';
import { handOnHip, handsOnHips, standing, TALL } from './positions';

const FROM_THE_FLOOR = [
  { heel: 0, over: -3 },
  { heel: 42, over: 3 },
];

const STEP = 14;
const MAST = 58;

export const CALVES = {
  'calf-raise': demo({
    view: { turn: -25, tilt: 5 },
    keys: FROM_THE_FLOOR,
    pose: ({ heel, over }) => {
      const { trunk, legs } = standing({ ...TALL, over }, planted(v(0, 0, 12), { heel }));
      return { trunk, legs, arms: handsOnHips(trunk) };
    },
  }),

  'single-leg-calf-raise': demo({
    leftRests: true,
    view: { turn: -22, tilt: 5 },
    keys: FROM_THE_FLOOR,
    pose: ({ heel, over }) => {
      const foot = planted(v(0, 0, 5), { heel });
      const { trunk } = standing({ ...TALL, over }, foot);
      const tucked = legAlong(trunk, swung(6), swung(-80));
      const onWall = { hand: v(45, 128, 18), elbow: DOWN, open: { palm: FORWARD, fingers: UP } };
      return { trunk, legs: [foot, leftLeg(tucked)], arms: [handOnHip(trunk), leftArm(onWall)] };
    },
    gear: () => wall([48, 54], 180),
  }),

  'machine-calf-raise': demo({
    view: { turn: -28, tilt: 6 },
    keys: [
      { heel: -20, lifted: 0 },
      { heel: 40, lifted: 14 },
    ],
    pose: ({ heel }) => {
      const { trunk, legs } = standing(
        { ...TALL, over: 0 },
        planted(v(0, STEP, 12), { heel, out: 0 }),
      );
      return {
        trunk,
        legs,
        arms: bothArms({ hand: trunk.at(59, 28, 15), elbow: v(0, -1, 0.4), thumb: BACK }),
      };
    },
    gear: ({ trunk }, { lifted }) => [
      slab(v(3, STEP / 2), v(26, STEP / 2), [56, STEP], 'iron'),
      eitherSide(trunk.at(58, 0, 15), (pad) => [
        slab(shift(pad, -10, 0), shift(pad, 12, 0), [11, 9], 'pad'),
        handle(rod(shift(pad, 0, 1), shift(pad, MAST, 1), 2, 'steel')),
      ]),
      crossbar(trunk.at(59, MAST), 40),
      weightStack(v(MAST, 190), lifted),
    ],
  }),
};
