import type { LiftStep } from './liftStep';
import type { Outing } from './outings';
import { doseDone } from './performance';

/** More weight makes an assisted lift easier, so the rules for load leave it to the trainee. */
export function assistedLift(last: Outing | undefined, planned: number): LiftStep {
  if (!last) return { loadKg: 0, amount: planned, reason: 'Set the help that you need today.' };
  return {
    ...doseDone(last.lift),
    keepLoad: true,
    reason: 'The same help as last time. Take some off when it feels easy.',
  };
}
