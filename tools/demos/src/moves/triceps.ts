import { flatBench } from '../gear/furniture';
import { bandFromPost, barOnCable } from '../gear/lines';
import { cableTower } from '../gear/machines';
import { dumbbell, shortBarbell } from '../gear/weights';
import { armAlong, bothArms, OVERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { along, swung, v } from '../rig/space';
import { onFlatBench, standing, TALL } from './positions';

const HIGH_PULLEY = v(42, 200);

const PUSHING_DOWN = [
  { forearms: 122, lifted: 0 },
  { forearms: 12, lifted: 36 },
];

function elbowsPinned(forearms: number) {
  const { trunk, legs } = standing({ knees: 16, lean: 12, over: 2 });
  const arm = armAlong(trunk, swung(4, 4), swung(forearms, -10));
  return { trunk, legs, arms: bothArms({ ...arm, thumb: OVERHAND }) };
}

export const TRICEPS = {
  'triceps-pushdown': demo({
    hipsUp: true,
    view: { turn: -22, tilt: 6 },
    still: 0.35,
    keys: PUSHING_DOWN,
    pose: ({ forearms }) => elbowsPinned(forearms),
    gear: (body, { lifted }) => [
      barOnCable(betweenHands(body), 48, HIGH_PULLEY),
      cableTower(v(74, HIGH_PULLEY.y), HIGH_PULLEY, lifted),
    ],
  }),

  'band-pushdown': demo({
    hipsUp: true,
    view: { turn: -20, tilt: 6 },
    still: 0.35,
    keys: PUSHING_DOWN,
    pose: ({ forearms }) => elbowsPinned(forearms),
    gear: (body) => bandFromPost(body, v(56, 188)),
  }),

  'overhead-triceps-extension': demo({
    hipsUp: true,
    view: { turn: -38, tilt: 6 },
    keys: [
      { forearms: 182, tip: 10 },
      { forearms: 300, tip: 8 },
    ],
    pose: ({ forearms, tip }) => {
      const { trunk, legs } = standing({ ...TALL, shrug: 3, nod: 8 });
      const open = { palm: swung(180 + tip), fingers: swung(270 + tip, -8), cupped: true };
      return {
        trunk,
        legs,
        arms: bothArms(armAlong(trunk, swung(174, -4), swung(forearms, -26), open)),
      };
    },
    gear: (body, { tip }) => {
      const palms = along(betweenHands(body), swung(270 + tip), 7.5);
      return dumbbell(along(palms, swung(tip), 4), swung(tip));
    },
  }),

  'skull-crusher': demo({
    view: { turn: 26, tilt: 24 },
    still: 0.75,
    keys: [{ forearms: 194 }, { forearms: 294 }],
    pose: ({ forearms }) => {
      const { trunk, legs } = onFlatBench();
      const arm = armAlong(trunk, swung(190, -3), swung(forearms, -3));
      return { trunk, legs, arms: bothArms({ ...arm, thumb: OVERHAND }) };
    },
    gear: (body) => [shortBarbell(body), flatBench()],
  }),
};
