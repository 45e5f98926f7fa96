import { PROGRAM_WEEKS } from '../model/program';

export const WEEKS = Array.from({ length: PROGRAM_WEEKS }, (_, index) => index + 1);

export const LIGHT_WEEK = 4;
const FIRST_PEAK_WEEK = 7;

export const PHASES = ['base', 'build', 'peak'] as const;
export type Phase = (typeof PHASES)[number];

/** The light week keeps the reps of the weeks before it, so that no load has to rise. */
export function phaseOf(week: number): Phase {
  if (week <= LIGHT_WEEK) return 'base';
  return week < FIRST_PEAK_WEEK ? 'build' : 'peak';
}

export function normalWeeksBefore(week: number): number {
  return week > LIGHT_WEEK ? week - 2 : week - 1;
}
