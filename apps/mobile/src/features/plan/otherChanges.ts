import { exerciseById, liftChange, type Prescription, type Trainee } from '@plimsoll/training';

/** Any more would push the lifts, which name what they replace, off the screen. */
const MOST_SWAPS_NAMED = 2;

/** The changes that no lift shows on its own row. */
export function otherChanges(prescription: Prescription, { ownExercises }: Trainee): string[] {
  const lifts = prescription.type === 'strength' ? prescription.lifts : [];
  const shown = lifts.map(
    ({ exerciseId, change }) =>
      change && liftChange(exerciseById(exerciseId, ownExercises), change),
  );
  const changes = prescription.decision.changes.filter((change) => !shown.includes(change));

  const swaps = changes.filter((change) => change.endsWith(' swapped'));
  if (swaps.length <= MOST_SWAPS_NAMED) return changes;
  return [`${swaps.length} lifts swapped`, ...changes.filter((change) => !swaps.includes(change))];
}
