import type { Vector3 } from 'three';

import { backrest, seatUnder } from '../gear/furniture';
import { shinRoller, weightStack } from '../gear/machines';
import {
  crossbar,
  eitherSide,
  floorRail,
  pedestal,
  post,
  rod,
  roller,
  slab,
  strut,
  type Gear,
} from '../gear/shapes';
import { bar, plate } from '../gear/weights';
import { bothArms } from '../rig/arms';
import type { Body } from '../rig/body';
import { demo } from '../rig/demo';
import { bothLegs, legAlong, planted } from '../rig/legs';
import { along, atZ, FORWARD, shift, swung, v } from '../rig/space';
import { trunkAt, type Trunk } from '../rig/trunk';

const holdingSeat = (trunk: Trunk) =>
  bothArms({ hand: trunk.at(-8, 0, 28), elbow: v(-1, -0.5, 0.5), thumb: trunk.aim(FORWARD) });

const seatWithHandles = ({ trunk, arms: [right] }: Body, length: number): Gear => [
  seatUnder(trunk, length),
  backrest(trunk),
  eitherSide(right.pose.hand, (hand) => [
    bar(hand, 20, trunk.aim(FORWARD)),
    rod(along(hand, trunk.aim(FORWARD), -9), shift(trunk.at(0), 4, -20), 1.5, 'frame'),
  ]),
];

function sittingWithShinsAt(shins: number) {
  const trunk = trunkAt(v(0, 66), { lean: -14, nod: 10 });
  const leg = legAlong(trunk, swung(92), swung(shins), 0);
  return { trunk, legs: bothLegs(leg), arms: holdingSeat(trunk) };
}

const kneeMachine = (body: Body, lifted: number): Gear => [
  pedestal(atZ(body.legs[0].joint, -30), 60),
  floorRail([-52, 46]),
  weightStack(v(-52, 135), lifted),
];

const PRESS_SEAT = v(0, 42);
const RAIL = swung(132);
const SOLES = swung(222);
const onRail = (distance: number, above = 0) =>
  along(along(PRESS_SEAT, RAIL, distance), SOLES, above);

const rail = ({ z }: Vector3): Gear => [
  rod(atZ(onRail(12, -36), z), atZ(onRail(135, -36), z), 2.2, 'steel'),
  [12, 135].map((distance) => post(atZ(onRail(distance, -36), z))),
  floorRail([-50, 130], z),
];

const sled = (distance: number): Gear => [
  slab(onRail(distance + 2, -36), onRail(distance + 2, 26), [62, 4], 'iron'),
  slab(onRail(distance, -33), onRail(distance + 36, -33), [50, 6], 'frame'),
  strut(onRail(distance + 26, -33), onRail(distance + 26, -8)),
  crossbar(onRail(distance + 26, -10), 90),
  eitherSide(atZ(onRail(distance + 26, -10), 33), (hub) => plate(hub, 20)),
];

export const LEG_MACHINES = {
  'leg-press': demo({
    view: { turn: -18, tilt: 14 },
    keys: [{ distance: 90.5 }, { distance: 66 }],
    pose: ({ distance }) => {
      const trunk = trunkAt(PRESS_SEAT, { lean: -60, nod: 8 });
      const foot = planted(atZ(onRail(distance, 4), 17), { slope: 132, out: 12 });
      return { trunk, legs: bothLegs(foot), arms: holdingSeat(trunk) };
    },
    gear: (body, { distance }) => [
      seatWithHandles(body, 14),
      eitherSide(v(0, 0, 20), rail),
      sled(distance),
    ],
  }),

  'leg-extension': demo({
    view: { turn: 28, tilt: 14 },
    keys: [
      { shins: -6, lifted: 0 },
      { shins: 87, lifted: 30 },
    ],
    pose: ({ shins }) => sittingWithShinsAt(shins),
    gear: (body, { lifted }) => [
      seatWithHandles(body, 34),
      kneeMachine(body, lifted),
      shinRoller(body, 8.5),
    ],
  }),

  'leg-curl': demo({
    view: { turn: 12, tilt: 3 },
    still: 0.7,
    keys: [
      { shins: 84, lifted: 0 },
      { shins: -22, lifted: 30 },
    ],
    pose: ({ shins }) => sittingWithShinsAt(shins),
    gear: (body, { lifted }) => {
      const thighPad = shift(atZ(body.legs[0].joint, 0), -9, 12);
      return [
        seatWithHandles(body, 14),
        kneeMachine(body, lifted),
        shinRoller(body, -8.5),
        roller(thighPad, [46, 6], 'pad'),
        rod(atZ(thighPad, -24), atZ(body.legs[0].joint, -30), 2.3, 'frame'),
      ];
    },
  }),
};
