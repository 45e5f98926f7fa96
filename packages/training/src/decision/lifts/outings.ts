import type { Exercise } from '../../model/exercise';
import { workingSets, type LiftLog } from '../../model/liftLog';
import type { Session, StrengthSession } from '../../model/session';
import { groupBy, remembered } from '../../units/lists';
import { amountOf, madeAnySet } from './performance';

/** One lift as it was trained in one workout. */
export interface Outing {
  session: StrengthSession;
  lift: LiftLog;
}

/** Failed attempts say nothing of a lift, unless they were at a load that it had been given. */
function isTelling(lift: LiftLog): boolean {
  return madeAnySet(lift) || (workingSets(lift).length > 0 && lift.target?.loadKg !== undefined);
}

const outingsIn = remembered((session: Session): Outing[] =>
  session.type === 'strength' && session.state === 'finished'
    ? session.lifts.filter(isTelling).map((lift) => ({ session, lift }))
    : [],
);

const outingsByLift = remembered((sessions: readonly Session[]) =>
  groupBy([...sessions].reverse().flatMap(outingsIn), ({ lift }) => lift.exerciseId),
);

/** An import can hold timed push-ups, or a plank in reps. Seconds must not be read as reps. */
function isCountedIn(measure: Exercise['measure'], lift: LiftLog): boolean {
  const made = workingSets(lift).filter((set) => amountOf(set) > 0);
  return made.every(({ seconds }) => measure === (seconds === undefined ? 'reps' : 'seconds'));
}

/** The finished outings that a lift's target can build on, latest first. */
export function outingsOf(sessions: readonly Session[], { id, measure }: Exercise): Outing[] {
  const outings = outingsByLift(sessions).get(id) ?? [];
  return outings.filter(({ lift }) => isCountedIn(measure, lift));
}

/** The last finished workout that had working sets of this lift: "last time" in the player. */
export function lastOuting(sessions: readonly Session[], exerciseId: string): Outing | undefined {
  return outingsByLift(sessions).get(exerciseId)?.[0];
}
