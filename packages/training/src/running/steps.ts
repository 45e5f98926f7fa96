import type { DistanceUnit } from '../model/vocabulary';
import { sum } from '../units/numbers';
import { metresPer, type RunTotals } from './splits';

/** A warm-up or cool-down takes at most this share of a steady run. */
const MAX_EASING_SHARE = 0.2;
const EASING_SEC = 300;
const EASING_DISTANCE: Record<DistanceUnit, number> = { km: 0.5, mi: 0.3 };
const MIN_JOG_SEC = 30;

export type StepRole = 'warmUp' | 'steady' | 'fast' | 'recovery' | 'jog' | 'walk' | 'coolDown';
export type StepEffort = 'walk' | 'gentle' | 'easy' | 'fast';

export interface RunStep {
  role: StepRole;
  effort: StepEffort;
  measure: keyof RunTotals;
  amount: number;
  repeat?: { number: number; of: number };
}

/** A step whose amount may be metres or seconds. */
export type StepOutline = Omit<RunStep, 'measure'>;

function totalOf(steps: readonly StepOutline[]): number {
  return sum(steps.map(({ amount }) => amount));
}

function floorTo(value: number, multiple: number): number {
  return Math.floor(value / multiple) * multiple;
}

/** The cool-down stands in for the last rest. */
function repeats(count: number, work: StepOutline, rest: StepOutline): StepOutline[] {
  const rounds = Array.from({ length: count }, (_, i) => ({ number: i + 1, of: count }));
  return rounds.flatMap((repeat) => [{ ...work, repeat }, rest]).slice(0, -1);
}

/** Puts a warm-up first, and a cool-down last that makes up the total. */
function eased(main: StepOutline[], total: number, warmUp: number, effort: StepEffort) {
  const steps: StepOutline[] = [
    { role: 'warmUp', effort, amount: warmUp },
    ...main,
    { role: 'coolDown', effort, amount: total - warmUp - totalOf(main) },
  ];
  return steps.filter(({ amount }) => amount > 0);
}

export function steadySteps(total: number, easing: number): StepOutline[] {
  const steady: StepOutline = { role: 'steady', effort: 'easy', amount: total - 2 * easing };
  return eased([steady], total, easing, 'gentle');
}

export function intervalSteps(total: number, count: number, fast: number, recovery: number) {
  const main = repeats(
    count,
    { role: 'fast', effort: 'fast', amount: fast },
    { role: 'recovery', effort: 'gentle', amount: recovery },
  );
  const spare = Math.max(0, total - count * (fast + recovery));
  return eased(main, total, Math.round(spare / 2), 'gentle');
}

export function easingSeconds(totalSec: number): number {
  return Math.min(EASING_SEC, floorTo(totalSec * MAX_EASING_SHARE, 60));
}

export function easingMetres(totalM: number, unit: DistanceUnit): number {
  const most = floorTo(totalM * MAX_EASING_SHARE, metresPer(unit) / 10);
  return Math.round(Math.min(EASING_DISTANCE[unit] * metresPer(unit), most));
}

export function runWalkSteps(totalSec: number, jogSec: number, walkSec: number): StepOutline[] {
  const walk = (amount: number): StepOutline => ({ role: 'walk', effort: 'walk', amount });
  const jog = (amount: number): StepOutline => ({ role: 'jog', effort: 'easy', amount });
  if (jogSec === 0) return [walk(totalSec)];

  // The last jog is cut short to fit, so that a higher rung never means less jogging.
  const warmUp = easingSeconds(totalSec);
  const mainSec = totalSec - 2 * warmUp;
  const roundSec = walkSec === 0 ? mainSec : jogSec + walkSec;
  const count = Math.floor((mainSec - MIN_JOG_SEC) / roundSec) + 1;
  if (count <= 1) {
    return eased([jog(Math.min(roundSec - walkSec, mainSec))], totalSec, warmUp, 'walk');
  }

  const lastJogSec = Math.min(jogSec, mainSec - (count - 1) * roundSec);
  const main = repeats(count, jog(jogSec), walk(walkSec)).map((step) =>
    step.repeat?.number === count ? { ...step, amount: lastJogSec } : step,
  );
  return eased(main, totalSec, warmUp, 'walk');
}
