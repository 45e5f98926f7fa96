import { fromKm, type DistanceUnit } from '@plimsoll/training';

/** `5.40`: always two decimals, as on a watch. */
export function distanceFigure(km: number, unit: DistanceUnit): string {
  return fromKm(km, unit).toFixed(2);
}
