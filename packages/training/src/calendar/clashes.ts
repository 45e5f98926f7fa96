import { exerciseById } from '../catalog';
import { RUN_KIND_LABELS } from '../model/labels';
import type { PlannedSession, PlannedStrength } from '../model/program';
import type { Pattern } from '../model/vocabulary';
import { sum } from '../units/numbers';

const HEAVY_LEG_SETS = 5;
const HARD_SETS = 3;
const MAIN_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'push', 'pull'];

function setsOf(pattern: Pattern, { items }: PlannedStrength): number {
  const lifts = items.filter(({ exerciseId }) => exerciseById(exerciseId).pattern === pattern);
  return sum(lifts.map(({ sets }) => sets));
}

/** Why two sessions should not be trained on one day after the other, if they should not. */
export function clashBetween(first?: PlannedSession, second?: PlannedSession): string | undefined {
  if (!first || !second) return undefined;

  if (second.type === 'strength') {
    const repeats =
      first.type === 'strength' &&
      MAIN_PATTERNS.some((pattern) =>
        [first, second].every((day) => setsOf(pattern, day) >= HARD_SETS),
      );
    return repeats ? 'This trains the same muscles hard two days running.' : undefined;
  }

  const { kind } = second.runTarget;
  if (kind === 'easy') return undefined;
  if (first.type === 'run') {
    return first.runTarget.kind === 'easy' ? undefined : 'This puts two hard runs back to back.';
  }
  return setsOf('squat', first) + setsOf('hinge', first) >= HEAVY_LEG_SETS
    ? `This puts heavy legs the day before your ${RUN_KIND_LABELS[kind].toLowerCase()}.`
    : undefined;
}
