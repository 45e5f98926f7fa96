import { laggingPattern } from './limits';
import { liftsIn, ofPattern, type Lift, type Workout } from './workout';

const halved = (lift: Lift): Lift => ({ ...lift, sets: Math.ceil(lift.sets / 2) });

/** Rounding can tip the balance of push and pull, so the side that lags gets sets back. */
function rebalance(lifts: readonly Lift[]): void {
  const lagging = laggingPattern(lifts);
  if (!lagging) return;
  const smallest = ofPattern(lagging, lifts).reduce((a, b) => (b.sets < a.sets ? b : a));
  smallest.sets += 1;
  rebalance(lifts);
}

/** The light week's workouts: the same lifts, with about half the sets. */
export function lighten(week: readonly Workout[]): Workout[] {
  const light = week.map((workout) => ({
    ...workout,
    planned: liftsIn(workout).map(halved),
    spare: [],
  }));
  rebalance(light.flatMap(liftsIn));
  return light;
}
