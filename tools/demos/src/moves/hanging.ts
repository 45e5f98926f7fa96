import type { Vector3 } from 'three';

import { fixedBar } from '../gear/furniture';
import { bothArms, OVERHAND, UNDERHAND } from '../rig/arms';
import { demo } from '../rig/demo';
import { bothLegs, legAlong } from '../rig/legs';
import { atZ, shift, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt } from '../rig/trunk';

const BAR = v(0, 224);

/** `behind` and `below` place the shoulders from the bar. */
type Hang = Record<'behind' | 'below' | 'lean' | 'curl' | 'shrug' | 'thighs', number>;

const hangingBy = (grip: number, thumb: Vector3, elbow: Vector3) => (key: Hang) => {
  const trunk = trunkAt(shift(BAR, -key.behind, -key.below), key, SHOULDERS);
  const leg = legAlong(trunk, swung(key.thighs, -2), swung(key.thighs - 10, -2), 32);
  return { trunk, legs: bothLegs(leg), arms: bothArms({ hand: atZ(BAR, grip), elbow, thumb }) };
};

const PULLING_UP = [
  { behind: 1, below: 63, lean: 0, curl: 0, shrug: 3, thighs: 4 },
  { behind: 14, below: 37, lean: -8, curl: -6, shrug: -1, thighs: 12 },
  { behind: 13, below: 8, lean: -8, curl: -8, shrug: -2, thighs: 14 },
];

export const HANGING = {
  'pull-up': demo({
    hipsUp: true,
    view: { turn: -62, tilt: 4 },
    still: 0.8,
    keys: PULLING_UP,
    pose: hangingBy(33, OVERHAND, v(0.5, -0.6, 0.9)),
    gear: () => fixedBar(BAR),
  }),

  'chin-up': demo({
    hipsUp: true,
    view: { turn: -40, tilt: 4 },
    still: 0.8,
    keys: PULLING_UP.map((key) => ({ ...key, below: key.below + 1.7 })),
    pose: hangingBy(19, UNDERHAND, v(1, -0.8, 0.1)),
    gear: () => fixedBar(BAR),
  }),

  'hanging-leg-raise': demo({
    view: { turn: 40, tilt: 6 },
    keys: [
      { behind: 0, below: 64.5, lean: 0, curl: 0, shrug: 3, thighs: 6 },
      { behind: 5, below: 64.2, lean: -10, curl: 8, shrug: 3, thighs: 52 },
      { behind: 10, below: 63.6, lean: -30, curl: 28, shrug: 3, thighs: 100 },
    ],
    pose: hangingBy(25, OVERHAND, v(0.5, 0, 1)),
    gear: () => fixedBar(BAR),
  }),
};
