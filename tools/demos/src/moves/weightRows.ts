import { BENCH_HEIGHT, box } from '../gear/furniture';
import { floorRail, pedestal, slab } from '../gear/shapes';
import { dumbbellIn, dumbbells, kettlebell, lightBarbell } from '../gear/weights';
import { bothArms, hanging, leftArm, OVERHAND, type ArmPose } from '../rig/arms';
import { demo } from '../rig/demo';
import { leftLeg, planted } from '../rig/legs';
import { BACK, between, DOWN, FORWARD, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt, type Trunk } from '../rig/trunk';
import { onStraightLegs, onToes, palmOn, standing } from './positions';

const ROWING = [
  { pulled: 0, reach: 3 },
  { pulled: 1, reach: -3 },
];

const ELBOW_TO_HIP = v(-1, 0.7, 0.15);

function rowToRibs(trunk: Trunk, pulled: number): ArmPose {
  const bottom = hanging(trunk, trunk.at(...SHOULDERS).x, 23);
  return {
    hand: between(bottom, trunk.at(25, 13, 26), pulled),
    elbow: ELBOW_TO_HIP,
    thumb: FORWARD,
  };
}

export const WEIGHT_ROWS = {
  'barbell-row': demo({
    view: { turn: -32, tilt: 16 },
    keys: ROWING,
    pose: ({ pulled, reach }) => {
      const { trunk, legs } = standing({ knees: 36, lean: 68, over: 14, nod: -10, reach });
      const hand = between(hanging(trunk, 4, 26), trunk.at(28, 14, 26), pulled);
      return { trunk, legs, arms: bothArms({ hand, elbow: v(-1, 0.7, 0.4), thumb: OVERHAND }) };
    },
    gear: lightBarbell,
  }),

  'dumbbell-row': demo({
    leftRests: true,
    view: { turn: 14, tilt: 16 },
    keys: [{ pulled: 0 }, { pulled: 1 }],
    pose: ({ pulled }) => {
      const trunk = trunkAt(v(0, 88), { lean: 76, nod: -6 });
      const prop = leftArm(palmOn(v(52, BENCH_HEIGHT, 9), BACK));
      return {
        trunk,
        legs: [planted(v(-10, 0, 18)), leftLeg(planted(v(22, 0, 13)))],
        arms: [rowToRibs(trunk, pulled), prop],
      };
    },
    gear: ({ arms: [right] }) => [dumbbellIn(right), box([43, 79], BENCH_HEIGHT, 30)],
  }),

  'chest-supported-row': demo({
    view: { turn: -12, tilt: 12 },
    keys: ROWING,
    pose: ({ pulled, reach }) => {
      const { trunk, legs } = onStraightLegs(onToes(0, 42), 44, { lean: 55, reach });
      return { trunk, legs, arms: bothArms(rowToRibs(trunk, pulled)) };
    },
    gear: (body) => {
      const [low, high] = [body.trunk.at(-2, 18), body.trunk.at(34, 18)];
      return [
        dumbbells(body),
        slab(body.trunk.at(-16, 14), body.trunk.at(52, 16), [26, 7], 'pad'),
        pedestal(low),
        pedestal(high),
        floorRail([low.x, high.x]),
      ];
    },
  }),

  'kettlebell-row': demo({
    leftRests: true,
    view: { turn: 32, tilt: 12 },
    keys: [{ pulled: 0 }, { pulled: 1 }],
    pose: ({ pulled }) => {
      const trunk = trunkAt(v(-36, 73), { lean: 62, nod: -10 });
      const open = { palm: DOWN, fingers: swung(57), cupped: true };
      const onKnee = { hand: v(-2, 60.3, 14), elbow: v(-0.6, 0, 1), open };
      return {
        trunk,
        legs: [onToes(-90, 35), leftLeg(planted(v(2, 0, 14)))],
        arms: [rowToRibs(trunk, pulled), leftArm(onKnee)],
      };
    },
    gear: ({ arms: [right] }) => kettlebell(right.end, DOWN, FORWARD),
  }),
};
