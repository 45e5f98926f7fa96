import { clamp } from '../units/numbers';
import { secondsBetween, speedBetween, type UsableFix } from './fix';
import { metresBetween } from './geo';

/** The shortest leg after one second. Drift grows with the root of time, and so does this. */
const LEG_M = 8;
/** Drift wanders no farther than this, however long the runner stands. */
const MAX_LEG_M = 24;
/** A fix that reports a worse accuracy needs a longer leg, in proportion. */
const USUAL_ACCURACY_M = 8;
/** A bend that lengthens a leg by this much is a corner, and not drift. */
const CORNER_RATIO = 1.2;
/** In metres a second. */
const SLOW_WALK = 0.8;

/** Distance is counted in straight legs, each long enough that drift is a small part of it. */
export interface Leg {
  start: UsableFix;
  /** The fix that takes the runner farthest out of the straight line. */
  bend: UsableFix;
  end: UsableFix;
}

export function legFrom(fix: UsableFix): Leg {
  return { start: fix, bend: fix, end: fix };
}

function metresVia({ start, bend, end }: Leg): number {
  return metresBetween(start, bend) + metresBetween(bend, end);
}

export function extendLeg({ start, bend, end }: Leg, fix: UsableFix): Leg {
  const kept = { start, bend, end: fix };
  const moved = { start, bend: end, end: fix };
  return metresVia(moved) > metresVia(kept) ? moved : kept;
}

export function outgrowsDrift({ start, end }: Leg): boolean {
  const usual = clamp(LEG_M * Math.sqrt(secondsBetween(start.t, end.t)), LEG_M, MAX_LEG_M);
  const accuracy = Math.max(start.accuracy, end.accuracy, USUAL_ACCURACY_M);
  return metresBetween(start, end) >= (usual * accuracy) / USUAL_ACCURACY_M;
}

export function isOnTheMove({ start, end }: Leg): boolean {
  return speedBetween(start, end) >= SLOW_WALK;
}

/** Where the leg went: its end, after its corner if it turned one. */
export function waypointsOf(leg: Leg): UsableFix[] {
  const { start, bend, end } = leg;
  const turned =
    metresVia(leg) > CORNER_RATIO * metresBetween(start, end) &&
    Math.min(speedBetween(start, bend), speedBetween(bend, end)) >= SLOW_WALK;
  return turned ? [bend, end] : [end];
}
