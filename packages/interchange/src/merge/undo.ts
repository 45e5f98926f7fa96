import { keyOf, type RecordKey, type Session } from '@plimsoll/training';

import type { Held } from './preview';

function keysOf(session: Session): RecordKey[] {
  const key = keyOf({ kind: 'session', body: session });
  return session.type === 'run' && session.run.hasRoute ? [key, { ...key, kind: 'route' }] : [key];
}

/** What to delete, in order, to undo an import. An own exercise stays if other sessions use it. */
export function importedKeys(importId: string, { sessions, ownExercises }: Held): RecordKey[] {
  const stillUsed = new Set(
    sessions
      .filter((session) => session.importId !== importId)
      .flatMap((session) => (session.type === 'strength' ? session.lifts : []))
      .map(({ exerciseId }) => exerciseId),
  );
  return [
    ...sessions.filter((session) => session.importId === importId).flatMap(keysOf),
    ...ownExercises
      .filter((exercise) => exercise.importId === importId && !stillUsed.has(exercise.id))
      .map((body) => keyOf({ kind: 'ownExercise', body })),
  ];
}
