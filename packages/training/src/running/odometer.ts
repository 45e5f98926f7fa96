import { secondsBetween, type UsableFix } from './fix';
import { closeGate, OPEN_GATE, screenFix, type Gate, type Screening } from './gate';
import { metresBetween } from './geo';
import {
  extendLeg,
  firstLeg,
  isOnTheMove,
  legAfter,
  outgrowsDrift,
  waypointsOf,
  type Leg,
} from './legs';

/** The current speed forgets a leg over about this long. */
const SPEED_MEMORY_SEC = 12;

/** Measures one unbroken stretch of a run. */
export interface Odometer {
  gate: Gate;
  leg: Leg | null;
  /** The run's distance at the start of `leg`. */
  metres: number;
  /** In metres a second. Null until a leg has been counted. */
  speed: number | null;
}

/** The odometer after a change, and the fixes that the change put on the route. */
export interface Reading {
  odometer: Odometer;
  marks: { fix: UsableFix; metres: number }[];
}

export function odometerAt(metres: number): Odometer {
  return { gate: OPEN_GATE, leg: null, metres, speed: null };
}

function startAt({ odometer, marks }: Reading, fix: UsableFix): Reading {
  return {
    odometer: { ...odometer, leg: firstLeg(fix) },
    marks: [...marks, { fix, metres: odometer.metres }],
  };
}

function countLeg(reading: Reading, leg: Leg): Reading {
  const { odometer } = reading;
  const marks = [...reading.marks];
  let metres = odometer.metres + leg.unseenM;
  let from = leg.start;
  for (const fix of waypointsOf(leg)) {
    metres += metresBetween(from, fix);
    marks.push({ fix, metres });
    from = fix;
  }

  const seconds = secondsBetween(leg.start.t, leg.end.t);
  const legSpeed = (metres - odometer.metres) / seconds;
  const kept = Math.exp(-seconds / SPEED_MEMORY_SEC);
  const speed = kept * (odometer.speed ?? legSpeed) + (1 - kept) * legSpeed;
  return { odometer: { ...odometer, leg: legAfter(leg), metres, speed }, marks };
}

/** The last few metres count too, unless the runner never set off. */
function countUnfinishedLeg(reading: Reading): Reading {
  const { leg, speed } = reading.odometer;
  if (!leg || leg.end.t === leg.start.t) return reading;
  return speed !== null || isOnTheMove(leg) ? countLeg(reading, leg) : reading;
}

function moveTo(reading: Reading, fix: UsableFix): Reading {
  const { odometer, marks } = reading;
  if (!odometer.leg) return startAt(reading, fix);
  const leg = extendLeg(odometer.leg, fix);
  return outgrowsDrift(leg) ? countLeg(reading, leg) : { odometer: { ...odometer, leg }, marks };
}

function breakOff(reading: Reading): Reading {
  const { odometer, marks } = reading.odometer.speed ? countUnfinishedLeg(reading) : reading;
  return { odometer: { ...odometer, leg: null }, marks };
}

function follow(odometer: Odometer, { gate, passed, jumped }: Screening): Reading {
  const reading: Reading = { odometer: { ...odometer, gate }, marks: [] };
  return passed.reduce(moveTo, jumped ? breakOff(reading) : reading);
}

export function readFix(odometer: Odometer, fix: UsableFix): Reading {
  return follow(odometer, screenFix(odometer.gate, fix));
}

/** The reading if the stretch ended here. */
export function finalReading(odometer: Odometer): Reading {
  return countUnfinishedLeg(follow(odometer, closeGate(odometer.gate)));
}
