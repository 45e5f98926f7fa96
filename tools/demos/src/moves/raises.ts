import { bandInHands, ropeOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { dumbbells } from '../gear/weights';
import { armAlong, bothArms } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, legAlong } from '../rig/legs';
import { cos, DOWN, FORWARD, LEFT, sin, swung, v } from '../rig/space';
import { trunkAt } from '../rig/trunk';
import { standing, TALL } from './positions';

const EYE_LEVEL_PULLEY = v(112, 166);

const PRONE = trunkAt(v(0, 11), { lean: 87, nod: 3 });
const PRONE_LEGS = bothLegs(legAlong(PRONE, swung(-83.5, 2), swung(-90, 2), 66));

/** For a figure face down: degrees out from straight overhead, and degrees up from level. */
const overFloor = (out: number, up: number) => v(cos(out) * cos(up), sin(up), sin(out) * cos(up));

export const RAISES = {
  'lateral-raise': demo({
    view: { turn: 72, tilt: 6 },
    keys: [{ out: 12 }, { out: 88 }],
    pose: ({ out }) => {
      const { trunk, legs } = standing({ knees: 8, lean: 4, over: -1 });
      const forearm = swung(0, out - 4).setX(0.35);
      return {
        trunk,
        legs,
        arms: bothArms({ ...armAlong(trunk, swung(0, out).setX(0.1), forearm), thumb: FORWARD }),
      };
    },
    gear: dumbbells,
  }),

  'reverse-fly': demo({
    view: { turn: 48, tilt: 22 },
    keys: [
      { out: 2, reach: 3 },
      { out: 90, reach: -2 },
    ],
    pose: ({ out, reach }) => {
      const { trunk, legs } = standing({ knees: 32, lean: 72, over: 18, reach });
      const arm = armAlong(trunk, swung(2, out), swung(2, out - 17));
      return { trunk, legs, arms: bothArms({ ...arm, thumb: FORWARD }) };
    },
    gear: dumbbells,
  }),

  'face-pull': demo({
    hipsUp: true,
    view: { turn: -36, tilt: 12 },
    keys: [
      { height: 60, ahead: 62, wide: 8, reach: 3, lifted: 0 },
      { height: 64, ahead: 33, wide: 16, reach: 0, lifted: 16 },
      { height: 72, ahead: 7, wide: 28, reach: -3, lifted: 34 },
    ],
    pose: ({ height, ahead, wide, reach }) => {
      const { trunk, legs } = standing({ knees: 14, lean: -3, over: -9, reach });
      return {
        trunk,
        legs,
        arms: bothArms({ hand: trunk.at(height, ahead, wide), elbow: v(-0.2, -0.15, 1) }),
      };
    },
    gear: (body, { lifted }) => [
      ropeOnCable(body, EYE_LEVEL_PULLEY),
      cableTower(v(124, 195), EYE_LEVEL_PULLEY, lifted),
    ],
  }),

  'band-pull-apart': demo({
    hipsUp: true,
    view: { turn: 62, tilt: 14 },
    still: 0.75,
    keys: [
      { out: 3, reach: 2 },
      { out: 78, reach: -1 },
    ],
    pose: ({ out, reach }) => {
      const { trunk, legs } = standing({ ...TALL, reach });
      const arm = armAlong(trunk, swung(90, out).setY(-0.1), swung(90, out - 6).setY(-0.1));
      return { trunk, legs, arms: bothArms(arm) };
    },
    gear: (body) => bandInHands(body),
  }),

  'prone-y-raise': demo({
    view: { turn: 58, tilt: 32 },
    keys: [{ up: -8 }, { up: 17 }],
    pose: ({ up }) => {
      const arm = armAlong(PRONE, overFloor(38, up), overFloor(33, up), {
        palm: LEFT,
        fingers: overFloor(33, up + 8),
      });
      return { trunk: PRONE, legs: PRONE_LEGS, arms: bothArms(arm) };
    },
  }),

  'prone-w-raise': demo({
    view: { turn: 58, tilt: 36 },
    keys: [
      { out: 108, upperArm: -17, forearm: -2 },
      { out: 128, upperArm: 18, forearm: 14 },
    ],
    pose: ({ out, upperArm, forearm }) => {
      const arm = armAlong(PRONE, overFloor(out, upperArm), overFloor(26, forearm), { palm: DOWN });
      return { trunk: PRONE, legs: PRONE_LEGS, arms: bothArms(arm) };
    },
  }),
};
