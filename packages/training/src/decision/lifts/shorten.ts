import { liftingSeconds } from '../../program';
import type { LiftOutcome } from './prescribeLift';

const FEWEST_USEFUL_SETS = 2;

/**
 * Fits a workout into the time there is. Accessories go first, then sets, then lifts from the end.
 * Loads and rests are never cut, so what is left is still worth doing.
 */
export function shortened<Lift extends LiftOutcome>(
  lifts: readonly Lift[],
  minutes: number,
): readonly Lift[] {
  const setsBefore = new Map(lifts.map(({ exercise, target }) => [exercise, target.sets]));
  return cutToFit(lifts, minutes).map((lift) =>
    lift.target.sets === setsBefore.get(lift.exercise)
      ? lift
      : { ...lift, reason: `${lift.reason} Fewer sets, to fit ${minutes} minutes.` },
  );
}

function cutToFit<Lift extends LiftOutcome>(
  lifts: readonly Lift[],
  minutes: number,
): readonly Lift[] {
  const targets = lifts.map(({ exercise, target }) => ({ ...target, perSide: exercise.perSide }));
  if (liftingSeconds(targets) <= minutes * 60) return lifts;
  const less = oneCut(lifts);
  return less ? cutToFit(less, minutes) : lifts;
}

function oneCut<Lift extends LiftOutcome>(lifts: readonly Lift[]): readonly Lift[] | undefined {
  const accessory = lifts.findLast(({ exercise }) => !exercise.compound);
  if (accessory && lifts.length > 1) return lifts.filter((lift) => lift !== accessory);

  const fewestSets = lifts.length > 1 ? FEWEST_USEFUL_SETS : 1;
  const longest = lifts.findLast(({ target }) => target.sets > fewestSets);
  if (longest) {
    const target = { ...longest.target, sets: longest.target.sets - 1 };
    return lifts.map((lift) => (lift === longest ? { ...lift, target } : lift));
  }
  return lifts.length > 1 ? lifts.slice(0, -1) : undefined;
}
