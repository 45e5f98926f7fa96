import type { LiftStep } from './liftStep';
import type { Outing } from './outings';
import { doseDone } from './performance';

/** The rules for load would run backwards on help, so only the trainee changes it. */
export function assistedLift(last: Outing | undefined, planned: number): LiftStep {
  if (!last) return { loadKg: 0, amount: planned, reason: 'Set the help that you need today.' };
  return {
    ...doseDone(last.lift),
    alreadyEased: true,
    reason: 'The same help as last time. Take some off when it feels easy.',
  };
}
