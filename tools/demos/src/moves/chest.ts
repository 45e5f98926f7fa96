import { flatBench } from '../gear/furniture';
import { bandInHands, stirrupOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { eitherSide } from '../gear/shapes';
import { dumbbells } from '../gear/weights';
import { armAlong, bothArms, OVERHAND } from '../rig/arms';
import { demo } from '../rig/demo';
import { leftLeg, planted } from '../rig/legs';
import { BACK, mirror, swung, UP, v } from '../rig/space';
import { trunkAt } from '../rig/trunk';
import { onFlatBench, onToes, standing, TALL } from './positions';

const FLY_PULLEY = v(-36, 135, 84);

export const CHEST = {
  'dumbbell-fly': demo({
    view: { turn: 48, tilt: 21 },
    still: 0.8,
    keys: [{ open: 9 }, { open: 96 }],
    pose: ({ open }) => {
      const { trunk, legs } = onFlatBench();
      const arm = armAlong(trunk, swung(174, open), swung(174, open - 23));
      return { trunk, legs, arms: bothArms({ ...arm, thumb: BACK }) };
    },
    gear: (body) => [dumbbells(body), flatBench()],
  }),

  'cable-fly': demo({
    hipsUp: true,
    view: { turn: 72, tilt: 12 },
    still: 0.3,
    keys: [
      { open: 92, lifted: 0 },
      { open: 0, lifted: 36 },
    ],
    pose: ({ open }) => {
      const trunk = trunkAt(v(-10, 87), { lean: 12, nod: -8 });
      const arm = armAlong(trunk, swung(72, open), swung(76, open - 25));
      return {
        trunk,
        legs: [planted(v(16, 0, 13)), leftLeg(onToes(-42, 25))],
        arms: bothArms({ ...arm, thumb: UP }),
      };
    },
    gear: ({ arms: [right, left] }, { lifted }) => [
      eitherSide(FLY_PULLEY, (pulley) => cableTower(v(-50, 180, pulley.z), pulley, lifted)),
      stirrupOnCable(right, FLY_PULLEY),
      stirrupOnCable(left, mirror(FLY_PULLEY)),
    ],
  }),

  'band-chest-press': demo({
    hipsUp: true,
    view: { turn: 22, tilt: 8 },
    keys: [
      { height: 38, ahead: 17, wide: 26, reach: -1 },
      { height: 44, ahead: 63, wide: 18, reach: 2 },
    ],
    pose: ({ height, ahead, wide, reach }) => {
      const { trunk, legs } = standing({ ...TALL, reach });
      const arm = {
        hand: trunk.at(height, ahead, wide),
        elbow: v(-0.5, -0.8, 0.8),
        thumb: OVERHAND,
      };
      return { trunk, legs, arms: bothArms(arm) };
    },
    gear: (body) => {
      const roundTheRibs = [
        body.trunk.at(31, -2, 17),
        body.trunk.at(33, -8, 12.5),
        body.trunk.at(34, -11, 4),
      ];
      return bandInHands(body, ...roundTheRibs, ...roundTheRibs.map(mirror).reverse());
    },
  }),
};
