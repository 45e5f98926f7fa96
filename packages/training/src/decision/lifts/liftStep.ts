import { isLoaded } from '../../loads/loadable';
import { isAssisted, type Exercise } from '../../model/exercise';
import type { Situation } from '../situation';
import { isNormal, type Verdict } from '../verdict';
import { assistedLift } from './assistedLift';
import { firstOuting, fromRecentBest } from './firstOuting';
import { heldLift } from './heldLift';
import { afterMiss, isTestOf } from './misses';
import { outingsOf } from './outings';
import { missedReps } from './performance';
import { progressed } from './progression';

/** A lift's next load and amount, before any easing, and the reason for them. */
export interface LiftStep {
  /** Absent where the first set will find it. */
  loadKg?: number;
  amount: number;
  reason: string;
  /** For the session's list of changes: `+2.5 kg`. */
  change?: string;
  /** Whether it goes up, where that had to be judged. */
  verdict?: Verdict;
  /** A Conservative day does not cut its load: it is help, or has had that cut. */
  alreadyEased?: boolean;
}

export function nextStep(exercise: Exercise, planned: number, situation: Situation): LiftStep {
  const { trainee, stance } = situation;
  const outings = outingsOf(trainee.sessions, exercise.id);
  if (isAssisted(exercise.id)) return assistedLift(outings[0], planned);

  const lastNormal = outings.find(({ session }) => isNormal(session));
  const baseline = lastNormal ?? outings[0];

  const preference = trainee.liftPreferences.find(({ exerciseId }) => exerciseId === exercise.id);
  const best = preference?.recentBest;
  if (best && isLoaded(exercise) && best.enteredAt >= (lastNormal?.session.endedAt ?? 0)) {
    return fromRecentBest(exercise, planned, best, trainee);
  }
  if (!baseline) return firstOuting(exercise, planned, trainee);

  const held = heldLift(exercise, baseline, planned, situation);
  if (!lastNormal) {
    return { ...held, alreadyEased: baseline.session.decision?.kind === 'conservative' };
  }

  const [last = lastNormal, before] = outings.filter((outing) => isTestOf(held, outing));
  const lowered = missedReps(last.lift) && afterMiss(exercise, { held, last, before }, situation);
  if (lowered) return lowered;
  if (stance.kind !== 'progress') return held;
  return progressed(exercise, { held, last, planned }, situation);
}
