import type { Exercise, OwnExercise } from '../model/exercise';
import { BRIDGES } from './exercises/bridges';
import { CARRIES } from './exercises/carries';
import { CHEST_PRESSES } from './exercises/chestPresses';
import { CORE } from './exercises/core';
import { DEADLIFTS } from './exercises/deadlifts';
import { OVERHEAD_PRESSES } from './exercises/overheadPresses';
import { PULL_ACCESSORIES } from './exercises/pullAccessories';
import { PULL_UPS } from './exercises/pullUps';
import { PUSH_ACCESSORIES } from './exercises/pushAccessories';
import { PUSH_UPS } from './exercises/pushUps';
import { ROWS } from './exercises/rows';
import { SINGLE_LEG } from './exercises/singleLeg';
import { SQUATS } from './exercises/squats';

export const CATALOG: readonly Exercise[] = [
  ...SQUATS,
  ...SINGLE_LEG,
  ...DEADLIFTS,
  ...BRIDGES,
  ...CHEST_PRESSES,
  ...OVERHEAD_PRESSES,
  ...PUSH_UPS,
  ...PUSH_ACCESSORIES,
  ...ROWS,
  ...PULL_UPS,
  ...PULL_ACCESSORIES,
  ...CARRIES,
  ...CORE,
];

export const CATALOG_BY_ID: ReadonlyMap<string, Exercise> = new Map(
  CATALOG.map((exercise) => [exercise.id, exercise]),
);

const UNKNOWN = {
  name: 'Unknown exercise',
  pattern: 'core',
  resistance: 'stack',
  measure: 'reps',
  perSide: false,
} as const;

const NO_GUIDANCE = {
  equipment: [],
  areasStressed: [],
  compound: false,
  muscles: [],
  setup: '',
  cues: [],
  mistakes: [],
  alternatives: [],
} as const;

/** Never throws: a workout can arrive from another phone before the own exercise that it names. */
export function exerciseById(id: string, ownExercises: readonly OwnExercise[] = []): Exercise {
  const listed = CATALOG_BY_ID.get(id);
  if (listed) return listed;
  const own = ownExercises.find((exercise) => exercise.id === id);
  return { ...(own ?? UNKNOWN), ...NO_GUIDANCE, id };
}
