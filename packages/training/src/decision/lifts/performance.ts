import type { Dose } from '../../loads/dose';
import { estimatedOneRepMax } from '../../loads/oneRepMax';
import { workingSets, type LiftLog, type SetLog } from '../../model/liftLog';
import type { LiftTarget } from '../../model/targets';
import { groupBy } from '../../units/lists';
import { sum } from '../../units/numbers';

const LEAST_WORKING_SHARE = 0.8;

/** The reps of a set or a target, or its seconds where it is timed. */
export function amountOf({ reps, seconds }: Pick<SetLog, 'reps' | 'seconds'>): number {
  return seconds ?? reps;
}

export function madeAnySet(lift: LiftLog): boolean {
  return workingSets(lift).some((set) => amountOf(set) > 0);
}

/**
 * Drops warm-ups that were not marked, as is usual in imports: the sets far lighter than the second
 * heaviest. The heaviest is no guide, since it may be a typing slip.
 */
function withoutUnmarkedWarmups(sets: readonly SetLog[]): SetLog[] {
  const made = sets.filter((set) => amountOf(set) > 0).map(({ loadKg }) => loadKg);
  const [, secondHeaviestKg = 0] = made.sort((a, b) => b - a);
  return sets.filter(({ loadKg }) => loadKg >= secondHeaviestKg * LEAST_WORKING_SHARE);
}

/** The sets that speak for a lift: not extra ones, nor the guess that finds a new lift's load. */
function judgedSets(lift: LiftLog): SetLog[] {
  if (!lift.target) return withoutUnmarkedWarmups(workingSets(lift));
  const sets = workingSets(lift).slice(0, lift.target.sets);
  const hadToFindLoad = lift.target.loadKg === undefined;
  return hadToFindLoad && sets.length > 1 ? sets.slice(1) : sets;
}

/** Fewer reps with so much more load that the set was the harder of the two. */
function outweighs({ loadKg, reps }: SetLog, target?: LiftTarget): boolean {
  if (!target?.loadKg || reps === 0) return false;
  return estimatedOneRepMax(loadKg, reps) >= estimatedOneRepMax(target.loadKg, target.reps);
}

export function missedReps(lift: LiftLog): boolean {
  const { target } = lift;
  const asked = target ? amountOf(target) : 1;
  return judgedSets(lift).some((set) => amountOf(set) < asked && !outweighs(set, target));
}

/** A lift that was skipped altogether was not left unfinished. */
export function leftUnfinished(lift: LiftLog): boolean {
  const done = workingSets(lift).length;
  return done > 0 && done < (lift.target?.sets ?? 0);
}

/** A swap puts the lift that takes over the remaining sets straight after the old one. */
export function wasTakenOver(lift: LiftLog, lifts: readonly LiftLog[]): boolean {
  const next = lifts[lifts.indexOf(lift) + 1];
  return next?.swappedFrom === (lift.swappedFrom ?? lift.exerciseId);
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
