import { isLoaded } from '../../loads/loadable';
import { isAssisted, type Exercise } from '../../model/exercise';
import type { Situation } from '../situation';
import { isNormal, notEarned, type Verdict } from '../verdict';
import { liftName } from '../words';
import { assistedLift } from './assistedLift';
import { comeback, isLongAgo } from './comeback';
import { firstOuting, fromRecentBest } from './firstOuting';
import { heldLift } from './heldLift';
import { withoutLightExtras } from './lightExtras';
import { afterMiss, isTestOf } from './misses';
import { outingsOf, type Outing } from './outings';
import { missedReps } from './performance';
import { progressed } from './progression';
import { HIT_EVERY_REP } from './workoutVerdict';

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
  /** A Conservative day leaves this load alone: it is assistance, or has been cut already. */
  keepLoad?: boolean;
}

export function nextStep(exercise: Exercise, planned: number, situation: Situation): LiftStep {
  const { trainee, day, stance } = situation;
  const allOutings = outingsOf(trainee.sessions, exercise);
  if (isAssisted(exercise.id)) return assistedLift(allOutings[0], planned);

  const outings = withoutLightExtras(allOutings);
  const [latest] = outings;
  const lastNormal = outings.find(({ session }) => isNormal(session));
  const preference = trainee.liftPreferences.find(({ exerciseId }) => exerciseId === exercise.id);
  const best = preference?.recentBest;
  if (best && isLoaded(exercise) && best.enteredAt >= (lastNormal?.session.endedAt ?? 0)) {
    return fromRecentBest(exercise, planned, best, trainee);
  }
  if (!latest) return firstOuting(exercise, planned, trainee);
  if (!lastNormal || isLongAgo(lastNormal, day)) {
    return withoutBaseline(exercise, latest, planned, situation);
  }

  const held = heldLift(exercise, lastNormal, planned, situation);
  const [last = lastNormal, before] = outings.filter((outing) => isTestOf(held, outing));
  const lowered = missedReps(last.lift) && afterMiss(exercise, { held, last, before }, situation);
  if (lowered) return lowered;
  if (stance.kind !== 'progress') return held;
  return progressed(exercise, { held, last, planned }, situation);
}

/** With no recent normal session to build on, a lift goes by its latest, of whatever kind. */
function withoutBaseline(
  exercise: Exercise,
  latest: Outing,
  planned: number,
  situation: Situation,
): LiftStep {
  const held = heldLift(exercise, latest, planned, situation);
  if (isLongAgo(latest, situation.day)) return comeback(exercise, held, latest, situation);

  const because = `${liftName(exercise)} has had only easier sessions lately, so today sets your baseline`;
  return {
    ...held,
    verdict: notEarned(because, HIT_EVERY_REP),
    keepLoad: latest.session.decision?.kind === 'conservative',
  };
}
