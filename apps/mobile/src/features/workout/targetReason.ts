import { estimatedOneRepMax, formatVolume, fromKg, type Trainee } from '@plimsoll/training';

import type { ActiveLift } from './activeWorkout';
import { plannedAim } from './currentSet';

/** Why a lift's numbers are what they are. A load that its first set has moved gets a reason too. */
export function targetReason(lift: ActiveLift, trainee: Trainee): string | undefined {
  const unit = trainee.settings.weightUnit;
  const last = lift.sets.at(-1);
  const { loadKg } = plannedAim(lift, trainee);
  if (!last || loadKg === undefined) return lift.reason;
  if (fromKg(loadKg, unit) === fromKg(last.loadKg, unit)) return lift.reason;

  const max = formatVolume(estimatedOneRepMax(last.loadKg, last.reps), unit);
  return `That set puts your max near ${max}, and a new lift starts well below it. Change the load if you prefer.`;
}
