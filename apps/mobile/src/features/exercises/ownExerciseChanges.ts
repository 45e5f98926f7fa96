import type { Entry, OwnExercise, Trainee } from '@plimsoll/training';

import { changedPreference } from './liftPreferences';

/** Any lift that the exercise had replaced for good comes back to the plan. */
export function deletingEntries(trainee: Trainee, own: OwnExercise): Entry[] {
  const swapsBack = trainee.liftPreferences
    .filter(({ replacedBy }) => replacedBy === own.id)
    .map(({ exerciseId }) => changedPreference(trainee, exerciseId, { replacedBy: undefined }));
  return [...swapsBack, { kind: 'ownExercise', body: { ...own, deleted: true } }];
}

export function restoringEntries({ deleted, ...own }: OwnExercise): Entry[] {
  return [{ kind: 'ownExercise', body: own }];
}
