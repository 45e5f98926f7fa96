import type { Entry, LiftPreference, Trainee } from '@plimsoll/training';

export function preferenceFor({ liftPreferences }: Trainee, exerciseId: string): LiftPreference {
  return liftPreferences.find((each) => each.exerciseId === exerciseId) ?? { exerciseId };
}

/** The record that changes one thing about a lift, and keeps the rest. */
export function changedPreference(
  trainee: Trainee,
  exerciseId: string,
  change: Omit<LiftPreference, 'exerciseId'>,
): Entry {
  return { kind: 'liftPreference', body: { ...preferenceFor(trainee, exerciseId), ...change } };
}
