import type { DistanceUnit, WeightUnit } from '../model/vocabulary';
import { roundTo } from './numbers';

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
export const KM_PER: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

// Six decimals are stored and three are shown, so what was typed always comes back as typed.
const STORED_DECIMALS = 6;
const SHOWN_DECIMALS = 3;

export function toKg(weight: number, unit: WeightUnit): number {
  return roundTo(weight * KG_PER[unit], STORED_DECIMALS);
}

export function fromKg(kg: number, unit: WeightUnit): number {
  return roundTo(kg / KG_PER[unit], SHOWN_DECIMALS);
}

export function toKm(distance: number, unit: DistanceUnit): number {
  return roundTo(distance * KM_PER[unit], STORED_DECIMALS);
}

export function fromKm(km: number, unit: DistanceUnit): number {
  return roundTo(km / KM_PER[unit], SHOWN_DECIMALS);
}
