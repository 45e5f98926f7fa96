import { fromKm, paceRange, type DistanceUnit, type RunStep } from '@plimsoll/training';
import { secondsInHour } from 'date-fns/constants';

import type { RunGuide } from './activeRun';

/** `5.40`: always two decimals, as on a watch. */
export function distanceFigure(km: number, unit: DistanceUnit): string {
  return fromKm(km, unit).toFixed(2);
}

/** `9.2–10.4 km/h`, since a treadmill is set by speed. Null where the step has no pace. */
export function beltSpeed({ effort }: RunStep, { unit, best5kSec }: RunGuide): string | null {
  const range = paceRange(effort, best5kSec);
  if (!range) return null;
  const speed = (secPerKm: number) => fromKm(secondsInHour / secPerKm, unit).toFixed(1);
  return `${speed(range.slowest)}–${speed(range.fastest)} ${unit === 'km' ? 'km/h' : 'mph'}`;
}
