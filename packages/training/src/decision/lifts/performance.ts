import type { Dose } from '../../loads/dose';
import { workingSets, type LiftLog, type SetLog } from '../../model/liftLog';
import { groupBy } from '../../units/lists';
import { sum } from '../../units/numbers';

/** The reps of a set or a target, or its seconds where it is timed. */
export function amountOf({ reps, seconds }: Pick<SetLog, 'reps' | 'seconds'>): number {
  return seconds ?? reps;
}

export function madeAnySet(lift: LiftLog): boolean {
  return workingSets(lift).some((set) => amountOf(set) > 0);
}

/** The sets that speak for a lift: not extra ones, nor the guess that finds a new lift's load. */
function judgedSets(lift: LiftLog): SetLog[] {
  const sets = workingSets(lift).slice(0, lift.target?.sets);
  const hadToFindLoad = lift.target !== undefined && lift.target.loadKg === undefined;
  return hadToFindLoad && sets.length > 1 ? sets.slice(1) : sets;
}

export function missedReps(lift: LiftLog): boolean {
  const asked = lift.target ? amountOf(lift.target) : 1;
  return judgedSets(lift).some((set) => amountOf(set) < asked);
}

/** A lift that was skipped altogether was not left unfinished. */
export function leftUnfinished(lift: LiftLog): boolean {
  const done = workingSets(lift).length;
  return done > 0 && done < (lift.target?.sets ?? 0);
}

/** The load that most sets used (of equals, the later), and the average amount done with it. */
export function doseDone(lift: LiftLog): Dose {
  const byLoad = [...groupBy(judgedSets(lift), ({ loadKg }) => loadKg)];
  const made = (sets: SetLog[]) => sets.filter((set) => amountOf(set) > 0).length;
  const [loadKg, sets] = byLoad.reduce((most, next) =>
    made(next[1]) >= made(most[1]) ? next : most,
  );
  return { loadKg, amount: Math.max(Math.floor(sum(sets.map(amountOf)) / sets.length), 1) };
}
