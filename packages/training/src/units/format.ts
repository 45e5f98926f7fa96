import type { DistanceUnit, WeightUnit } from '../model/vocabulary';
import { fromKg, fromKm, KM_PER } from './measures';
import { roundTo } from './numbers';

/** `4,740` or `67.5`: thousands are grouped and trailing zeros dropped. */
export function formatNumber(value: number, maxDecimals = 0): string {
  const [whole = '', fraction] = String(roundTo(value, maxDecimals)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** `67.5 kg` */
export function formatLoad(kg: number, unit: WeightUnit): string {
  return `${formatNumber(fromKg(kg, unit), 2)} ${unit}`;
}

/** `4,740 kg` */
export function formatVolume(kg: number, unit: WeightUnit): string {
  return `${formatNumber(fromKg(kg, unit))} ${unit}`;
}

/** `5.4 km` */
export function formatDistance(km: number, unit: DistanceUnit, maxDecimals = 1): string {
  return `${formatNumber(fromKm(km, unit), maxDecimals)} ${unit}`;
}

/** `4:05`, or `1:04:05` from an hour up. */
export function formatClock(seconds: number): string {
  const total = Math.max(0, Math.round(seconds));
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const pad = (part: number) => String(part).padStart(2, '0');
  return hours > 0
    ? `${hours}:${pad(minutes)}:${pad(total % 60)}`
    : `${minutes}:${pad(total % 60)}`;
}

/** `35 min` or `1 h 5 min` */
export function formatMinutes(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** `5:36` for one of the trainee's units, or a dash where no distance was covered. */
export function formatPace(secondsPerKm: number, unit: DistanceUnit): string {
  const known = Number.isFinite(secondsPerKm) && secondsPerKm > 0;
  return known ? formatClock(secondsPerKm * KM_PER[unit]) : '–';
}

/** `1 set`, `3 sets` */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `knee, hip and ankle` */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
