import { seatUnder } from '../gear/furniture';
import { bandFromPost, barOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { eitherSide, floorRail, post, rod, roller } from '../gear/shapes';
import { armAlong, bothArms, OVERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { atZ, shift, swung, v } from '../rig/space';
import { kneeling, seated, standing } from './positions';

const OVERHEAD_PULLEY = v(10, 192);
const FAR_PULLEY = v(104, 198);
const HALF_LAT_BAR = 42;

export const PULLDOWNS = {
  'lat-pulldown': demo({
    view: { turn: -44, tilt: 8 },
    still: 0.55,
    keys: [
      { lean: -5, shrug: 3, barX: 7, barY: 162.5, lifted: 0 },
      { lean: -17, shrug: -2, barX: 1, barY: 106, lifted: 50 },
    ],
    pose: ({ lean, shrug, barX, barY }) => ({
      ...seated({ lean, shrug }),
      arms: bothArms({ hand: v(barX, barY, 35), elbow: v(0.1, -1, 0.6), thumb: OVERHAND }),
    }),
    gear: (body, { lifted }) => [
      barOnCable(betweenHands(body), 2 * HALF_LAT_BAR, OVERHEAD_PULLEY),
      eitherSide(atZ(betweenHands(body), HALF_LAT_BAR), (end) =>
        rod(end, shift(end, 0, -6, end.z / 3), 1.5, 'steel'),
      ),
      seatUnder(body.trunk, 20),
      roller(v(30, 64), [48, 5], 'pad'),
      post(v(30, 64)),
      floorRail([4, 84]),
      cableTower(v(84, OVERHEAD_PULLEY.y), OVERHEAD_PULLEY, lifted),
    ],
  }),

  'band-pulldown': demo({
    view: { turn: -42, tilt: 8 },
    still: 0.6,
    keys: [
      { lean: 2, shrug: 3, handsX: 26, handsY: 155, wide: 22 },
      { lean: -5, shrug: -2, handsX: 10, handsY: 98, wide: 33 },
    ],
    pose: ({ lean, shrug, handsX, handsY, wide }) => ({
      ...kneeling({ lean, shrug }),
      arms: bothArms({ hand: v(handsX, handsY, wide), elbow: v(0, -1, 0.6), thumb: OVERHAND }),
    }),
    gear: (body) => bandFromPost(body, v(56, 188)),
  }),

  'straight-arm-pulldown': demo({
    hipsUp: true,
    view: { turn: -18, tilt: 8 },
    still: 0.35,
    keys: [
      { arms: 122, lifted: 0 },
      { arms: -6, lifted: 55 },
    ],
    pose: ({ arms }) => {
      const { trunk, legs } = standing({ knees: 22, lean: 28, over: 8, nod: -10 });
      return {
        trunk,
        legs,
        arms: bothArms({ ...armAlong(trunk, swung(arms, 3), swung(arms + 6, 3)), thumb: OVERHAND }),
      };
    },
    gear: (body, { lifted }) => [
      barOnCable(betweenHands(body), 62, FAR_PULLEY),
      cableTower(v(120, FAR_PULLEY.y), FAR_PULLEY, lifted),
    ],
  }),
};
