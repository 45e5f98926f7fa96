import type { Situation } from '../situation';
import { fromTimeAwayFrom, type Stance } from '../stance';

/** The day's stance, with what bears on lifting alone. */
export function liftStance({ trainee, day, stance }: Situation): Stance {
  if (stance.kind === 'conservative') return stance;
  return fromTimeAwayFrom('strength', trainee, day) ?? stance;
}
