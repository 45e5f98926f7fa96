import type { Vector3 } from 'three';

import { backrest, flatBench, rack, seatUnder } from '../gear/furniture';
import { dumbbells, lightBarbell, rackedKettlebell } from '../gear/weights';
import { armAlong, bothArms, leftArm, lockedOut, OVERHAND } from '../rig/arms';
import type { Body, Pose } from '../rig/body';
import { demo } from '../rig/demo';
import { bothLegs } from '../rig/legs';
import { between, swung, v } from '../rig/space';
import { SHOULDERS, type Trunk } from '../rig/trunk';
import { ARM_ON_FLOOR, FOOT_NEAR_HIPS, onBack, onFlatBench, seated } from './positions';

const LOWERING = [{ lowered: 0 }, { lowered: 1 }];
const RAISING = [{ lowered: 1 }, { lowered: 0 }];

const FLAT = onFlatBench();
const INCLINED = seated({ lean: -57, reach: -2 });

const inclineBench = ({ trunk }: Body) => [seatUnder(trunk, 22), backrest(trunk, 84)];

/** From locked out over the shoulders, with the hands `grip` from the middle, down to `bottom`. */
function pressing(lying: Omit<Pose, 'arms'>, grip: number, bottom: Vector3) {
  const top = lockedOut(lying.trunk, lying.trunk.at(...SHOULDERS).x + 2, grip);
  return ({ lowered }: { lowered: number }) => {
    const hand = between(top, bottom, lowered);
    return { ...lying, arms: bothArms({ hand, elbow: v(0.5, -0.8, 0.7), thumb: OVERHAND }) };
  };
}

const FLOOR_PRESS = [
  { upperArm: 78, out: 30 },
  { upperArm: 176, out: 0 },
];

const pressFromFloor = (trunk: Trunk, upperArm: number, out: number) =>
  armAlong(trunk, swung(upperArm, out), swung(181));

export const BENCH_PRESSES = {
  'bench-press': demo({
    view: { turn: 42, tilt: 26 },
    still: 0.2,
    keys: LOWERING,
    pose: pressing(FLAT, 36, FLAT.trunk.at(36, 15, 36)),
    gear: (body) => [lightBarbell(body), flatBench(), rack(v(-76, 100), v(14, 63))],
  }),

  'incline-bench-press': demo({
    view: { turn: 36, tilt: 14 },
    still: 0.2,
    keys: LOWERING,
    pose: pressing(INCLINED, 36, INCLINED.trunk.at(44, 14, 36)),
    gear: (body) => [lightBarbell(body), inclineBench(body), rack(v(-66, 126), v(20, 83))],
  }),

  'dumbbell-bench-press': demo({
    view: { turn: 48, tilt: 22 },
    still: 0.3,
    keys: LOWERING,
    pose: pressing(FLAT, 23, FLAT.trunk.at(38, 18, 40)),
    gear: (body) => [dumbbells(body), flatBench()],
  }),

  'incline-dumbbell-press': demo({
    view: { turn: 46, tilt: 12 },
    still: 0.7,
    keys: RAISING,
    pose: pressing(INCLINED, 23, INCLINED.trunk.at(48, 17, 40)),
    gear: (body) => [dumbbells(body), inclineBench(body)],
  }),

  'dumbbell-floor-press': demo({
    view: { turn: 20, tilt: 24 },
    keys: FLOOR_PRESS,
    pose: ({ upperArm, out }) => {
      const trunk = onBack();
      return {
        trunk,
        legs: bothLegs(FOOT_NEAR_HIPS),
        arms: bothArms(pressFromFloor(trunk, upperArm, out)),
      };
    },
    gear: dumbbells,
  }),

  'kettlebell-floor-press': demo({
    leftRests: true,
    view: { turn: 20, tilt: 24 },
    keys: FLOOR_PRESS,
    pose: ({ upperArm, out }) => {
      const trunk = onBack();
      const arm = { ...pressFromFloor(trunk, upperArm, out), thumb: v(-0.5, 0, -1) };
      return { trunk, legs: bothLegs(FOOT_NEAR_HIPS), arms: [arm, leftArm(ARM_ON_FLOOR)] };
    },
    gear: ({ arms: [right] }) => rackedKettlebell(right),
  }),
};
