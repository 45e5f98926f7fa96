import { bandUnderFeet } from '../gear/lines';
import { dumbbells, lightBarbell, rackedKettlebell } from '../gear/weights';
import { bothArms, leftArm, OVERHAND } from '../rig/arms';
import { demo } from '../rig/demo';
import { v } from '../rig/space';
import { handOnHip, standing, TALL } from './positions';

const FROM_THE_SHOULDERS = [
  { height: 58, ahead: 10, wide: 36, shrug: 0 },
  { height: 86, ahead: 8, wide: 38, shrug: 1 },
  { height: 112.6, ahead: 2, wide: 19, shrug: 3 },
];

function pressingBoth({ height, ahead, wide, shrug }: (typeof FROM_THE_SHOULDERS)[number]) {
  const { trunk, legs } = standing({ ...TALL, shrug });
  const arm = { hand: trunk.at(height, ahead, wide), elbow: v(0.4, -1, 0.7), thumb: OVERHAND };
  return { trunk, legs, arms: bothArms(arm) };
}

export const OVERHEAD_PRESSES = {
  'overhead-press': demo({
    hipsUp: true,
    view: { turn: 48, tilt: 6 },
    still: 0.7,
    keys: [
      { barX: 3, barY: 144, lean: -6, over: -9, nod: -8, shrug: 0, flare: 0.1 },
      { barX: 2, barY: 164, lean: -8, over: -11, nod: -10, shrug: 1, flare: 0.4 },
      { barX: 0, barY: 185, lean: -3, over: -6, nod: 0, shrug: 2, flare: 0.8 },
      { barX: 0, barY: 205.1, lean: 2, over: -1, nod: 0, shrug: 3, flare: 1.5 },
    ],
    pose: ({ barX, barY, flare, ...stance }) => ({
      ...standing({ ...stance, knees: 3 }),
      arms: bothArms({ hand: v(barX, barY, 27), elbow: v(0.8, -1, flare), thumb: OVERHAND }),
    }),
    gear: lightBarbell,
  }),

  'dumbbell-shoulder-press': demo({
    hipsUp: true,
    view: { turn: 62, tilt: 6 },
    still: 0.5,
    keys: FROM_THE_SHOULDERS,
    pose: pressingBoth,
    gear: dumbbells,
  }),

  'band-overhead-press': demo({
    hipsUp: true,
    view: { turn: 62, tilt: 6 },
    still: 0.6,
    keys: [
      { height: 54, ahead: 17, wide: 29, shrug: 0 },
      { height: 84, ahead: 16, wide: 30, shrug: 1 },
      { height: 111, ahead: 11, wide: 26, shrug: 3 },
    ],
    pose: pressingBoth,
    gear: bandUnderFeet,
  }),

  'kettlebell-press': demo({
    hipsUp: true,
    leftRests: true,
    view: { turn: 62, tilt: 6 },
    still: 0.7,
    keys: [
      { height: 50, ahead: 18, wide: 15, shrug: 0, flare: 0 },
      { height: 82, ahead: 17, wide: 31, shrug: 1, flare: 0.6 },
      { height: 112.7, ahead: 1, wide: 20, shrug: 3, flare: 1 },
    ],
    pose: ({ height, ahead, wide, shrug, flare }) => {
      const { trunk, legs } = standing({ ...TALL, shrug });
      const arm = {
        hand: trunk.at(height, ahead, wide),
        elbow: v(0.6, -1, flare),
        thumb: v(-1, 0, -flare),
      };
      return { trunk, legs, arms: [arm, leftArm(handOnHip(trunk))] };
    },
    gear: ({ arms: [right] }) => rackedKettlebell(right),
  }),
};
