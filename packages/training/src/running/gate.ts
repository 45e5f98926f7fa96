import { secondsBetween, type UsableFix } from './fix';
import { metresBetween } from './geo';

/** In metres a second: the pace of the 1 km world record. */
export const TOP_SPEED = 7.6;
/** How far two good fixes can disagree, beyond their reported accuracy. */
const SCATTER_M = 12;
/** Nobody runs out and straight back this fast, in metres a second. */
const SPIKE_SPEED = 6;
/** This many fixes that agree with each other are believed, wherever they are. */
const MAX_HELD = 30;
/** A fix dated this far after the one that follows it has a wrong time. */
const WRONG_TIME_SEC = 60;

/** Keeps wild fixes out, by holding each fix until later ones bear it out. */
export interface Gate {
  trusted: UsableFix | null;
  /** The newest fix, or a chain of fixes out of reach of the trusted one. */
  held: UsableFix[];
}

export interface Screening {
  gate: Gate;
  passed: UsableFix[];
  /** The passed fixes do not join on to those before, so the way to them was not run. */
  jumped: boolean;
}

export const OPEN_GATE: Gate = { trusted: null, held: [] };

function inReach(from: UsableFix, to: UsableFix): boolean {
  const slack = SCATTER_M + Math.max(from.accuracy, to.accuracy);
  return metresBetween(from, to) <= TOP_SPEED * secondsBetween(from.t, to.t) + slack;
}

/** Where fixes are many seconds apart, a wild one can be in reach of both of its neighbours. */
function isSpike(before: UsableFix, fix: UsableFix, after: UsableFix): boolean {
  const through = metresBetween(before, fix) + metresBetween(fix, after);
  const detour = through - metresBetween(before, after);
  return (
    detour > 2 * (SCATTER_M + fix.accuracy) &&
    through > SPIKE_SPEED * secondsBetween(before.t, after.t)
  );
}

function screening({ trusted }: Gate, passed: UsableFix[], held: UsableFix[]): Screening {
  const [first] = passed;
  return {
    gate: { trusted: passed.at(-1) ?? trusted, held },
    passed,
    jumped: trusted !== null && first !== undefined && !inReach(trusted, first),
  };
}

/** A phone that has lost the signal may repeat its last position under a new time. */
function isStale(fix: UsableFix, newest: UsableFix): boolean {
  return fix.t <= newest.t || (fix.lat === newest.lat && fix.lng === newest.lng);
}

export function screenFix(gate: Gate, fix: UsableFix): Screening {
  const { trusted, held } = gate;
  const ignoreFix = () => screening(gate, [], held);
  const dropHeld = () => screening(gate, [], [fix]);
  const passHeld = () => screening(gate, held, [fix]);

  const [oldest] = held;
  const newest = held.at(-1);
  if (trusted && fix.t <= trusted.t) return ignoreFix();
  if (!oldest || !newest || secondsBetween(fix.t, newest.t) > WRONG_TIME_SEC) return dropHeld();
  if (isStale(fix, newest)) return ignoreFix();

  const agrees = inReach(newest, fix);
  if (!trusted) return agrees ? passHeld() : dropHeld();
  if (held.length === 1 && inReach(trusted, fix) && isSpike(trusted, newest, fix)) {
    return dropHeld();
  }
  if (inReach(trusted, oldest)) return agrees || !inReach(trusted, fix) ? passHeld() : dropHeld();
  if (!agrees) return dropHeld();
  return held.length < MAX_HELD ? screening(gate, [], [...held, fix]) : passHeld();
}

/** No more fixes are coming. What is held passes, unless it is a lone fix out of reach. */
export function closeGate(gate: Gate): Screening {
  const closing = screening(gate, gate.held, []);
  return closing.jumped && gate.held.length === 1 ? screening(gate, [], []) : closing;
}
