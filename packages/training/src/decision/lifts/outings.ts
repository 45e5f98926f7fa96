import { workingSets, type LiftLog } from '../../model/liftLog';
import type { Session, StrengthSession } from '../../model/session';
import { groupBy, remembered } from '../../units/lists';
import { madeAnySet } from './performance';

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

/** A lift's finished outings, latest first. */
export function outingsOf(sessions: readonly Session[], exerciseId: string): readonly Outing[] {
  return outingsByLift(sessions).get(exerciseId) ?? [];
}

/** The last finished workout that had working sets of this lift: "last time" in the player. */
export function lastOuting(sessions: readonly Session[], exerciseId: string): Outing | undefined {
  return outingsOf(sessions, exerciseId)[0];
}
