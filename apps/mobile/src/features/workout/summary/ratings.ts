import { workingSets, type Session, type SetLog, type StrengthSession } from '@plimsoll/training';

/** The working sets of one lift that were logged with no RPE, numbered from 1. */
interface Unrated {
  liftIndex: number;
  exerciseId: string;
  numbers: number[];
}

export function unratedIn({ lifts }: StrengthSession): Unrated[] {
  return lifts
    .map((lift, liftIndex) => ({
      liftIndex,
      exerciseId: lift.exerciseId,
      numbers: workingSets(lift).flatMap(({ rpe }, index) => (rpe ? [] : [index + 1])),
    }))
    .filter(({ numbers }) => numbers.length > 0);
}

function setsOf({ lifts }: StrengthSession, { liftIndex, numbers }: Unrated): SetLog[] {
  const sets = workingSets(lifts[liftIndex] ?? { sets: [] });
  return sets.filter((_, index) => numbers.includes(index + 1));
}

export function ratingOf(session: StrengthSession, unrated: Unrated): number | undefined {
  return setsOf(session, unrated)[0]?.rpe;
}

export function rated(session: Session, unrated: Unrated, rpe: number): Session {
  if (session.type !== 'strength') return session;
  const asked = setsOf(session, unrated);
  const lifts = session.lifts.map((lift) => ({
    ...lift,
    sets: lift.sets.map((set) => (asked.includes(set) ? { ...set, rpe } : set)),
  }));
  return { ...session, lifts };
}
