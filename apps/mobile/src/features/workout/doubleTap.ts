import type { ActiveWorkout } from './activeWorkout';

export const DOUBLE_TAP_MS = 500;

/** A set is saved faster than a thumb bounces, so a second tap would land on what follows it. */
export function wouldBeDoubleTap(
  { setJustLogged, lastActiveAt }: ActiveWorkout,
  now: number,
  withinMs = DOUBLE_TAP_MS,
): boolean {
  return !!setJustLogged && Math.abs(now - lastActiveAt) < withinMs;
}
