import { roundTo } from '../units/numbers';

/** Epley's formula: each rep is worth a thirtieth of the load. */
const REPS_TO_DOUBLE = 30;

/** A failed attempt (0 reps) says nothing of the lifter's strength. */
export function estimatedOneRepMax(loadKg: number, reps: number): number {
  return reps > 0 ? loadKg * (1 + reps / REPS_TO_DOUBLE) : 0;
}

/** The load that a one-rep max allows for so many reps. */
export function loadForReps(oneRepMaxKg: number, reps: number): number {
  return oneRepMaxKg / (1 + reps / REPS_TO_DOUBLE);
}

/** The whole reps that a one-rep max allows at a load. */
export function repsForLoad(oneRepMaxKg: number, loadKg: number): number {
  return Math.floor(roundTo(REPS_TO_DOUBLE * (oneRepMaxKg / loadKg - 1), 2));
}
