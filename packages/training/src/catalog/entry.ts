import type { Exercise } from '../model/exercise';
import type { Pattern } from '../model/vocabulary';

const USUAL = { measure: 'reps', perSide: false, compound: true } as const;

type Entry = Omit<Exercise, 'pattern' | keyof typeof USUAL> &
  Partial<Pick<Exercise, keyof typeof USUAL>>;

/** An entry is a two-sided compound lift counted in reps, unless it says otherwise. */
export function exercisesOf(pattern: Pattern, entries: readonly Entry[]): Exercise[] {
  return entries.map((entry) => ({ ...USUAL, ...entry, pattern }));
}
