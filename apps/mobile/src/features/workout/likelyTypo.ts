import type { Resistance, SetLog } from '@plimsoll/training';

import type { SetAim } from './activeWorkout';

const LARGEST_LOAD_JUMP = { share: 1.5, kg: 20 };
const LARGEST_REP_JUMP = 25;

/** For a lift with no load to go by. */
const MOST_LIKELY_KG: Record<Resistance, number> = {
  barbell: 250,
  stack: 250,
  dumbbell: 60,
  kettlebell: 60,
  band: 60,
  bodyweight: 60,
};

function mostLikelyKg(resistance: Resistance, expectedKg?: number): number {
  if (!expectedKg) return MOST_LIKELY_KG[resistance];
  return Math.max(expectedKg * LARGEST_LOAD_JUMP.share, expectedKg + LARGEST_LOAD_JUMP.kg);
}

/** 800 for 80, or 55 for 5, would set a false record and skew the next target. */
export function isLikelyTypo(set: SetLog, expected: SetAim, resistance: Resistance): boolean {
  const tooManyReps = set.loadKg > 0 && set.reps > expected.reps + LARGEST_REP_JUMP;
  return tooManyReps || set.loadKg > mostLikelyKg(resistance, expected.loadKg);
}
