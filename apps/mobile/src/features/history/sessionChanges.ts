import { keyOf, type Entry, type Route, type Session } from '@plimsoll/training';

import type { RecordStore } from '../../store/recordStore';

type Records = Pick<RecordStore, 'save' | 'remove' | 'readRoute'>;

/** All that is stored of one session. */
export interface WholeSession {
  session: Session;
  route: Route | null;
}

async function routeOf(records: Records, session: Session): Promise<Route | null> {
  return session.type === 'run' && session.run.hasRoute ? records.readRoute(session.id) : null;
}

/** Files the route under its session's id and day. */
function entriesOf({ session, route }: WholeSession): Entry[] {
  const entries: Entry[] = [{ kind: 'session', body: session }];
  if (route)
    entries.push({ kind: 'route', body: { ...route, sessionId: session.id, day: session.day } });
  return entries;
}

/** The session goes first, so that a failure never leaves a run without its route. */
async function remove(records: Records, whole: WholeSession): Promise<void> {
  for (const entry of entriesOf(whole)) await records.remove([keyOf(entry)]);
}

function shifted(route: Route, ms: number): Route {
  const stretches = route.stretches.map((points) =>
    points.map((point) => ({ ...point, t: point.t + ms })),
  );
  return { ...route, stretches };
}

/** Where the edit has a new id, the old session is deleted only once the new one is safe. */
export async function replaceSession(records: Records, before: Session, after: Session) {
  const lateByMs = after.startedAt - before.startedAt;
  const hasNewId = after.id !== before.id;
  const route = hasNewId || lateByMs !== 0 ? await routeOf(records, before) : null;
  await records.save(entriesOf({ session: after, route: route && shifted(route, lateByMs) }));
  if (hasNewId) await remove(records, { session: before, route });
}

/** Gives back what `restoreSession` needs. */
export async function deleteSession(records: Records, session: Session): Promise<WholeSession> {
  const whole = { session, route: await routeOf(records, session) };
  await remove(records, whole);
  return whole;
}

/** A deleted id stays deleted on every phone, so the session comes back under a new one. */
export function restoreSession(records: Records, { session, route }: WholeSession, id: string) {
  return records.save(entriesOf({ session: { ...session, id }, route }));
}
