import { assistedId, isAssisted, keyOf, type Entry, type Session } from '@plimsoll/training';

import type { Held } from './preview';

/**
 * What undoing an import takes away. An own exercise stays if other sessions use it, or if its id
 * is among those `inUse` outside history.
 */
export function importedBy(importId: string, held: Held, inUse: readonly string[] = []): Held {
  const otherLifts = held.sessions
    .filter((session) => session.importId !== importId)
    .flatMap((session) => (session.type === 'strength' ? session.lifts : []));
  const stillUsed = new Set([...inUse, ...otherLifts.map(({ exerciseId }) => exerciseId)]);
  return {
    sessions: held.sessions.filter((session) => session.importId === importId),
    ownExercises: held.ownExercises.filter(
      (exercise) => exercise.importId === importId && !stillUsed.has(exercise.id),
    ),
  };
}

/** What an undo deleted, under new ids, since a deleted id stays deleted. */
export function redoEntries(deleted: readonly Entry[], newId: () => string): Entry[] {
  const oldIds = new Set(deleted.map((entry) => keyOf(entry).id));
  const newIds = new Map(
    [...oldIds].map((id) => [id, isAssisted(id) ? assistedId(newId()) : newId()]),
  );
  const renewed = (id: string) => newIds.get(id) ?? id;

  function renewSession(session: Session): Session {
    const id = renewed(session.id);
    if (session.type === 'run') return { ...session, id };
    const lifts = session.lifts.map((lift) => ({ ...lift, exerciseId: renewed(lift.exerciseId) }));
    return { ...session, id, lifts };
  }

  return deleted.map((entry): Entry => {
    const { kind, body } = entry;
    if (kind === 'session') return { kind, body: renewSession(body) };
    if (kind === 'route') return { kind, body: { ...body, sessionId: renewed(body.sessionId) } };
    if (kind === 'ownExercise') return { kind, body: { ...body, id: renewed(body.id) } };
    return entry;
  });
}
