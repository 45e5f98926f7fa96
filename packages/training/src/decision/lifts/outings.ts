import { workingSets, type LiftLog } from '../../model/liftLog';
import type { Session, StrengthSession } from '../../model/session';
import { groupBy, remembered } from '../../units/lists';

/** One lift as it was trained in one workout. */
export interface Outing {
  session: StrengthSession;
  lift: LiftLog;
}

const outingsIn = remembered((session: Session): Outing[] =>
  session.type === 'strength' && session.state === 'finished'
    ? session.lifts
        .filter((lift) => workingSets(lift).length > 0)
        .map((lift) => ({ session, lift }))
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
