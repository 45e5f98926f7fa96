import type { Vector3 } from 'three';

import { bandUnderFeet } from '../gear/lines';
import { dumbbells, shortBarbell } from '../gear/weights';
import { armAlong, bothArms, UNDERHAND } from '../rig/arms';
import { demo } from '../rig/demo';
import { swung } from '../rig/space';
import { standing } from './positions';

const CURL = {
  view: { turn: 42, tilt: 6 },
  still: 0.6,
  hipsUp: true,
  keys: [
    { upperArms: 6, forearms: 16 },
    { upperArms: 12, forearms: 148 },
  ],
};

const curling = (thumb?: Vector3) => (key: Record<'upperArms' | 'forearms', number>) => {
  const { trunk, legs } = standing();
  const arm = armAlong(trunk, swung(key.upperArms, 6), swung(key.forearms, 7));
  return { trunk, legs, arms: bothArms({ ...arm, thumb }) };
};

export const CURLS = {
  'barbell-curl': demo({ ...CURL, pose: curling(UNDERHAND), gear: shortBarbell }),
  'dumbbell-curl': demo({ ...CURL, pose: curling(UNDERHAND), gear: dumbbells }),
  'hammer-curl': demo({ ...CURL, pose: curling(), gear: dumbbells }),
  'band-curl': demo({ ...CURL, pose: curling(UNDERHAND), gear: bandUnderFeet }),
};
