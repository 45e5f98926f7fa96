import { clamp } from '../units/numbers';
import { metresCutOff } from './cutCorners';
import { secondsBetween, speedBetween, type UsableFix } from './fix';
import { metresBetween, offsetFrom, type Offset } from './geo';

/** Drift grows with the square root of time, so a leg must be this long × √seconds. */
const LEG_M = 7;
/** A jittery receiver needs this many times its jitter instead. */
const LEG_JITTERS = 3.5;
const MIN_LEG_M = 12;
/** Drift wanders no farther than this, however long the runner stands. */
const MAX_LEG_M = 24;
/** A fix that reports a worse accuracy raises both limits in proportion. */
const USUAL_ACCURACY_M = 10;
/** A corner nearer than this to the straight line is not worth a point of the route. */
const MIN_CORNER_M = 1;
/** A corner is believed where it lies this many times as far out as drift would put it. */
const CORNER_DRIFTS = 1.4;
/** Jitter is averaged over about this many fixes. */
const JITTER_FIXES = 30;
/** In metres a second. */
const SLOW_WALK = 0.5;

/** Distance is counted in straight legs, each long enough that drift is a small part of it. */
export interface Leg {
  start: UsableFix;
  /** The fix that takes the runner farthest out of the straight line. */
  bend: UsableFix;
  end: UsableFix;
  /** In metres a second, on reaching `end`. */
  velocity: Offset | null;
  /** How much the velocity changes from fix to fix. A runner's hardly does, so this is noise. */
  jitter: number;
  /** What turns between sparse fixes have hidden. */
  unseenM: number;
}

export function firstLeg(fix: UsableFix): Leg {
  return { start: fix, bend: fix, end: fix, velocity: null, jitter: 0, unseenM: 0 };
}

export function legAfter(leg: Leg): Leg {
  return { ...leg, start: leg.end, bend: leg.end, unseenM: 0 };
}

function metresVia({ start, bend, end }: Leg): number {
  return metresBetween(start, bend) + metresBetween(bend, end);
}

/** Fixes a moment apart count as a second apart, or a small error would look like a great speed. */
function velocityBetween(from: UsableFix, to: UsableFix): Offset {
  const { x, y } = offsetFrom(from, to);
  const seconds = Math.max(1, secondsBetween(from.t, to.t));
  return { x: x / seconds, y: y / seconds };
}

export function extendLeg(leg: Leg, fix: UsableFix): Leg {
  const velocity = velocityBetween(leg.end, fix);
  const before = leg.velocity ?? velocity;
  const change = Math.hypot(velocity.x - before.x, velocity.y - before.y);
  const jitter = leg.jitter + (change - leg.jitter) / JITTER_FIXES;
  const unseenM = leg.unseenM + metresCutOff(before, velocity, secondsBetween(leg.end.t, fix.t));

  const kept = { ...leg, end: fix, velocity, jitter, unseenM };
  const moved = { ...kept, bend: leg.end };
  return metresVia(moved) > metresVia(kept) ? moved : kept;
}

export function outgrowsDrift({ start, end, jitter }: Leg): boolean {
  const growth = Math.max(LEG_M, LEG_JITTERS * jitter) * Math.sqrt(secondsBetween(start.t, end.t));
  const accuracy = Math.max(start.accuracy, end.accuracy, USUAL_ACCURACY_M);
  const scale = accuracy / USUAL_ACCURACY_M;
  return metresBetween(start, end) >= clamp(growth, MIN_LEG_M * scale, MAX_LEG_M * scale);
}

export function isOnTheMove({ start, end }: Leg): boolean {
  return speedBetween(start, end) >= SLOW_WALK;
}

/** Where the leg went: its end, after its bend if drift cannot explain that. */
export function waypointsOf(leg: Leg): UsableFix[] {
  const { start, bend, end, jitter } = leg;
  const sideways = Math.sqrt(Math.max(metresVia(leg) ** 2 - metresBetween(start, end) ** 2, 0)) / 2;
  const drift = jitter * Math.sqrt(secondsBetween(start.t, end.t));
  const isCorner = sideways > Math.max(CORNER_DRIFTS * drift, MIN_CORNER_M);
  return isOnTheMove(leg) && isCorner ? [bend, end] : [end];
}
