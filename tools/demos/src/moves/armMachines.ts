import { backrest, seatUnder } from '../gear/furniture';
import { cable } from '../gear/lines';
import { cableTower, lever, pressArms, weightStack } from '../gear/machines';
import { crossbar, eitherSide, floorRail, pedestal, post, rod, slab, strut } from '../gear/shapes';
import { bar } from '../gear/weights';
import { armAlong, bothArms, OVERHAND, UNDERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { along, atZ, shift, swung, v } from '../rig/space';
import { seated } from './positions';

const CHEST_PIVOT = v(28, 168);
const SHOULDER_PIVOT = v(-58, 127);
const ROW_PIVOT = v(68, 6);
const ROW_PULLEY = v(94, 80);
const CURL_PULLEY = v(70, 14, -31);

export const ARM_MACHINES = {
  'machine-chest-press': demo({
    view: { turn: 30 },
    keys: [
      { swing: -11, lifted: 0 },
      { swing: 19.5, lifted: 30 },
    ],
    pose: ({ swing }) => {
      const hand = atZ(along(CHEST_PIVOT, swung(swing), 75), 28);
      return {
        ...seated({ lean: -8 }),
        arms: bothArms({ hand, elbow: v(-0.5, -0.6, 1), thumb: OVERHAND }),
      };
    },
    gear: (body, { lifted }) => [
      seatUnder(body.trunk),
      backrest(body.trunk),
      pressArms(body, CHEST_PIVOT),
      strut(CHEST_PIVOT, v(-52, CHEST_PIVOT.y)),
      weightStack(v(-52, CHEST_PIVOT.y), lifted),
    ],
  }),

  'machine-shoulder-press': demo({
    view: { turn: 48 },
    still: 0.7,
    keys: [
      { swing: 74, lifted: 0 },
      { swing: 119, lifted: 30 },
    ],
    pose: ({ swing }) => {
      const hand = atZ(along(SHOULDER_PIVOT, swung(swing), 68), 32);
      return {
        ...seated({ lean: -8 }),
        arms: bothArms({ hand, elbow: v(0.5, -1, 0.7), thumb: OVERHAND }),
      };
    },
    gear: (body, { lifted }) => [
      seatUnder(body.trunk),
      backrest(body.trunk),
      pressArms(body, SHOULDER_PIVOT),
      weightStack(SHOULDER_PIVOT, lifted),
    ],
  }),

  'machine-row': demo({
    view: { turn: -22, tilt: 14 },
    keys: [
      { swing: 179, reach: 4, lifted: 0 },
      { swing: 214, reach: -3, lifted: 30 },
    ],
    pose: ({ swing, reach }) => {
      const hand = atZ(along(ROW_PIVOT, swung(swing), 92), 27);
      return {
        ...seated({ lean: 8, reach }),
        arms: bothArms({ hand, elbow: v(-1, -0.7, 0.4), thumb: swung(swing) }),
      };
    },
    gear: ({ trunk, arms: [right] }, { swing, lifted }) => [
      seatUnder(trunk),
      slab(trunk.at(20, 16.5), trunk.at(48, 16.5), [24, 8], 'pad'),
      pedestal(trunk.at(38, 23), 20),
      crossbar(ROW_PIVOT, 60),
      floorRail([0, 112]),
      eitherSide(right.pose.hand, (hand) => [
        rod(atZ(ROW_PIVOT, hand.z), along(hand, swung(swing), -10), 2.3, 'iron'),
        bar(hand, 22, swung(swing)),
        cable(along(hand, swung(swing), -16), ROW_PULLEY),
      ]),
      cableTower(v(112, 125), ROW_PULLEY, lifted),
    ],
  }),

  'preacher-curl': demo({
    view: { turn: 20, tilt: 14 },
    still: 0.5,
    keys: [
      { forearms: 60, lifted: 0 },
      { forearms: 172, lifted: 30 },
    ],
    pose: ({ forearms }) => {
      const { trunk, legs } = seated({ lean: 14, reach: 3, nod: -6 });
      return {
        trunk,
        legs,
        arms: bothArms({ ...armAlong(trunk, swung(52), swung(forearms)), thumb: UNDERHAND }),
      };
    },
    gear: (body, { lifted }) => {
      const elbows = atZ(body.arms[0].joint, 0);
      const pad = along(elbows, swung(-38), 8);
      const leverEnd = atZ(betweenHands(body), CURL_PULLEY.z);
      return [
        seatUnder(body.trunk),
        slab(along(pad, swung(52), -17), along(pad, swung(52), 9), [54, 8], 'pad'),
        pedestal(shift(pad, -2, -2), 20),
        lever(elbows, leverEnd),
        post(atZ(elbows, -36)),
        bar(betweenHands(body), 62),
        cable(leverEnd, CURL_PULLEY),
        cableTower(v(102, 120, -17), CURL_PULLEY, lifted),
        floorRail([4, 102]),
        floorRail([elbows.x, 102], -36),
      ];
    },
  }),
};
