import type { RoutePoint } from '../model/runLog';
import { metresBetween } from './geo';

const MAX_ACCURACY_M = 30;

/** A position as the phone reports it: `t` in milliseconds, `accuracy` as a radius in metres. */
export interface Fix extends RoutePoint {
  accuracy: number | null;
}

export interface UsableFix extends Fix {
  accuracy: number;
}

/** Phones report an unknown accuracy as null, 0 or −1, and an unknown position as (0, 0). */
export function isUsable(fix: Fix): fix is UsableFix {
  const { lat, lng, t, accuracy } = fix;
  const accurate = accuracy !== null && accuracy > 0 && accuracy <= MAX_ACCURACY_M;
  const located = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return accurate && located && Number.isFinite(t);
}

export function secondsBetween(from: number, to: number): number {
  return (to - from) / 1000;
}

/** In metres a second. */
export function speedBetween(from: RoutePoint, to: RoutePoint): number {
  return metresBetween(from, to) / secondsBetween(from.t, to.t);
}
