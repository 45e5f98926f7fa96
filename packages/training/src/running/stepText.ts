import type { DistanceUnit } from '../model/vocabulary';
import { formatClock, formatDistance, formatPace } from '../units/format';
import { METRES_PER_KM } from './geo';
import { paceRange } from './paces';
import type { RunStep, StepEffort, StepRole } from './steps';

const ROLE_LABELS: Record<StepRole, string> = {
  warmUp: 'Warm up',
  steady: 'Run easy',
  fast: 'Run fast',
  recovery: 'Recover',
  jog: 'Jog',
  walk: 'Walk',
  coolDown: 'Cool down',
};

export const EFFORT_WORDS: Record<StepEffort, string> = {
  walk: 'A brisk walk',
  gentle: 'A very gentle jog',
  easy: 'Slow enough to talk in sentences',
  fast: 'Hard, but short of a sprint',
};

export function stepName({ role }: RunStep): string {
  return ROLE_LABELS[role];
}

/** `Run fast, 2 of 6` */
export function stepTitle(step: RunStep): string {
  const { repeat } = step;
  return repeat ? `${stepName(step)}, ${repeat.number} of ${repeat.of}` : stepName(step);
}

/** Runners count repeats in metres, also where they count runs in miles. */
export function isToldInMetres({ role }: RunStep, metres: number, unit: DistanceUnit): boolean {
  return role === 'fast' || role === 'recovery' || (unit === 'km' && metres < METRES_PER_KM);
}

/** `400 m`, `2.5 mi` or `1:30`: the whole step, or the `amount` that is left of it. */
export function stepLength(step: RunStep, unit: DistanceUnit, amount = step.amount): string {
  if (step.measure === 'seconds') return formatClock(Math.ceil(amount));
  return isToldInMetres(step, amount, unit)
    ? `${Math.round(amount)} m`
    : formatDistance(amount / METRES_PER_KM, unit, 2);
}

/** `6:06–6:54 /km`, or the effort in words. */
export function stepAim({ effort }: RunStep, unit: DistanceUnit, best5kSec: number | null): string {
  const range = paceRange(effort, best5kSec);
  if (!range) return EFFORT_WORDS[effort];
  return `${formatPace(range.fastest, unit)}–${formatPace(range.slowest, unit)} /${unit}`;
}
