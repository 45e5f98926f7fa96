import type { LiftTarget } from '../../model/targets';
import { sum } from '../../units/numbers';

export const SECONDS_PER_REP = 4;
const WARM_UP_SECONDS = 180;
const SECONDS_TO_SET_UP_A_LIFT = 60;

type TimedTarget = LiftTarget & { perSide?: boolean };

function secondsOf({ sets, reps, seconds, restSec, perSide }: TimedTarget): number {
  const work = (seconds ?? reps * SECONDS_PER_REP) * (perSide ? 2 : 1);
  return SECONDS_TO_SET_UP_A_LIFT + sets * work + (sets - 1) * restSec;
}

/** How long a session of these lifts takes. Work marked `perSide` is done twice. */
export function liftingSeconds(targets: readonly TimedTarget[]): number {
  return WARM_UP_SECONDS + sum(targets.map(secondsOf));
}
