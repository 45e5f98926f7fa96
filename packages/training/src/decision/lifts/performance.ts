import type { Dose } from '../../loads/dose';
import { isLoaded, isSameLoad } from '../../loads/loadable';
import { loadAfterFirstSet } from '../../loads/startingLoad';
import type { Exercise } from '../../model/exercise';
import { workingSets, type LiftLog, type SetLog } from '../../model/liftLog';
import type { WeightsOwned } from '../../model/weights';
import { groupBy } from '../../units/lists';
import { sum } from '../../units/numbers';

/** The reps of a set or a target, or its seconds where it is timed. */
export function amountOf({ reps, seconds }: Pick<SetLog, 'reps' | 'seconds'>): number {
  return seconds ?? reps;
}

function hadToFindLoad({ target }: LiftLog): boolean {
  return target !== undefined && target.loadKg === undefined;
}

/** The set that finds a new lift's load is a guess, so the sets after it speak for the lift. */
function judgedSets(lift: LiftLog): SetLog[] {
  const sets = workingSets(lift);
  return hadToFindLoad(lift) && sets.length > 1 ? sets.slice(1) : sets;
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

/** Where an outing leaves a lift: at its target, unless the trainee made their own choice. */
export function standingAfter(exercise: Exercise, lift: LiftLog, weights: WeightsOwned): Dose {
  const done = doseDone(lift);
  if (!lift.target) return done;

  const asked = amountOf(lift.target);
  if (!isLoaded(exercise)) return { ...done, amount: missedReps(lift) ? asked : done.amount };

  const [firstSet, secondSet] = workingSets(lift);
  const foundKg =
    firstSet && !secondSet && hadToFindLoad(lift) && loadAfterFirstSet(exercise, firstSet, weights);
  if (foundKg) return { loadKg: foundKg, amount: asked };

  const usedTarget = isSameLoad(done.loadKg, lift.target.loadKg ?? done.loadKg);
  return usedTarget ? { ...done, amount: asked } : done;
}
