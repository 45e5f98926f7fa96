import { exerciseById } from '../../catalog';
import type { OwnExercise } from '../../model/exercise';
import { bodiesOf, keyOf, type SyncRecord } from '../../model/records';
import { oldestFirst } from '../../model/trainee';
import { planEntities } from './planEntities';
import { sessionEntities } from './sessionEntities';

/** Each that was planned or logged, and all of the trainee's own, which have no demo. */
function exercises(used: { exerciseId: string }[], own: OwnExercise[]) {
  const ownIds = own.map(({ id }) => id);
  const ids = new Set([...used.map(({ exerciseId }) => exerciseId), ...ownIds]);
  return [...ids].map((id) => ({
    ...exerciseById(id, own),
    demoUrl: ownIds.includes(id) ? '' : `assets/demos/${id}.webp`,
  }));
}

/** Synced records as the flat lists of an export. `ServerEntities` are the rest of it. */
export function trainingEntities(
  userId: string,
  records: readonly Pick<SyncRecord, 'kind' | 'body'>[],
) {
  const plan = planEntities(userId, records);
  const sessions = oldestFirst(bodiesOf('session', records));
  const planned = plan.plannedSessions.flatMap((each) => (each.type === 'run' ? [] : each.items));
  const logged = sessions.flatMap((each) => (each.type === 'run' ? [] : each.lifts));

  return {
    ...plan,
    exercises: exercises([...planned, ...logged], bodiesOf('ownExercise', records)),
    checkIns: bodiesOf('checkIn', records).map((body) => ({ id: body.date, userId, ...body })),
    recoverySamples: bodiesOf('recovery', records).map((body) => ({
      id: keyOf({ kind: 'recovery', body }).id,
      userId,
      ...body,
    })),
    ...sessionEntities(userId, sessions, bodiesOf('route', records)),
  };
}
