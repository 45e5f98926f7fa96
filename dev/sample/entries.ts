import type { Bodies, Entry, RecordKind, Trainee } from '@plimsoll/training';

export function entriesOfKind<K extends RecordKind>(
  kind: K,
  bodies: readonly Bodies[K][],
): Entry<K>[] {
  return bodies.map((body) => ({ kind, body }));
}

/** The records that a phone or the server would hold for this trainee. */
export function entriesOf(trainee: Trainee): Entry[] {
  return [
    { kind: 'settings', body: trainee.settings },
    { kind: 'weights', body: trainee.weights },
    { kind: 'program', body: trainee.program },
    { kind: 'profile', body: trainee.profile },
    { kind: 'schedule', body: trainee.schedule },
    ...entriesOfKind('ownExercise', trainee.ownExercises),
    ...entriesOfKind('liftPreference', trainee.liftPreferences),
    ...entriesOfKind('session', trainee.sessions),
    ...entriesOfKind('checkIn', trainee.checkIns),
    ...entriesOfKind('recovery', trainee.recovery),
    ...entriesOfKind('dayChoice', trainee.dayChoices),
  ];
}
