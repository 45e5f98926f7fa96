import type { Demo } from '../rig/demo';
import { ANCHORED_ROWS } from './anchoredRows';
import { ARM_MACHINES } from './armMachines';
import { BENCH_PRESSES } from './benchPresses';
import { BRIDGES } from './bridges';
import { CALVES } from './calves';
import { CARRIES } from './carries';
import { CHEST } from './chest';
import { CORE } from './core';
import { CURLS } from './curls';
import { DEADLIFTS } from './deadlifts';
import { HANGING } from './hanging';
import { HINGES } from './hinges';
import { HOLDS } from './holds';
import { LEG_MACHINES } from './legMachines';
import { OVERHEAD_PRESSES } from './overheadPresses';
import { PULLDOWNS } from './pulldowns';
import { PUSH_UPS } from './pushUps';
import { RAISES } from './raises';
import { SINGLE_LEG } from './singleLeg';
import { SQUATS } from './squats';
import { TRICEPS } from './triceps';
import { WEIGHT_ROWS } from './weightRows';

/** By the id of the exercise in the catalog. */
export const MOVES: Record<string, Demo> = {
  ...ANCHORED_ROWS,
  ...ARM_MACHINES,
  ...BENCH_PRESSES,
  ...BRIDGES,
  ...CALVES,
  ...CARRIES,
  ...CHEST,
  ...CORE,
  ...CURLS,
  ...DEADLIFTS,
  ...HANGING,
  ...HINGES,
  ...HOLDS,
  ...LEG_MACHINES,
  ...OVERHEAD_PRESSES,
  ...PULLDOWNS,
  ...PUSH_UPS,
  ...RAISES,
  ...SINGLE_LEG,
  ...SQUATS,
  ...TRICEPS,
  ...WEIGHT_ROWS,
};

export function demoOf(id: string): Demo {
  const found = MOVES[id];
  if (!found) throw new Error(`"${id}" has no poses yet. Add them under tools/demos/src/moves.`);
  return found;
}
