import { bodiesOf, keyOf, type Entry, type Route, type Session } from '@plimsoll/training';
import { hashKey } from '@tanstack/react-query';

import { alreadyDeleted } from '../../store/edits';
import type { RecordStore } from '../../store/recordStore';

type Records = Pick<RecordStore, 'find' | 'save' | 'replace' | 'remove' | 'readRoute'>;

/** All that is stored of one session. */
export interface WholeSession {
  session: Session;
  route: Route | null;
}

async function routeOf(records: Records, session: Session): Promise<Route | null> {
  return session.type === 'run' && session.run.hasRoute ? records.readRoute(session.id) : null;
}

/** Files the route under its session's id and day. */
function entriesOf({ session, route }: WholeSession) {
  const entries: [Entry, ...Entry[]] = [{ kind: 'session', body: session }];
  if (route)
    entries.push({ kind: 'route', body: { ...route, sessionId: session.id, day: session.day } });
  return entries;
}

function shifted(route: Route, ms: number): Route {
  const stretches = route.stretches.map((points) =>
    points.map((point) => ({ ...point, t: point.t + ms })),
  );
  return { ...route, stretches };
}

function changedFields(before: Session, after: Session) {
  const was = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => hashKey([value]) !== hashKey([was.get(field)]),
    ),
  );
}

/** A sync may have come while the form was open, so only what the trainee changed is applied. */
export async function replaceSession(records: Records, opened: Session, edited: Session) {
  const find = (body: Session) => records.find(keyOf({ kind: 'session', body }));
  const held = await find(opened);
  // On a second try, it was this very move that deleted it.
  if (held?.body === null && !(await find(edited))?.body) throw alreadyDeleted();

  const [before = opened] = bodiesOf('session', held ? [held] : []);
  const after: Session = { ...before, ...changedFields(opened, edited) };
  const lateByMs = after.startedAt - before.startedAt;
  const hasNewId = after.id !== before.id;
  const route = hasNewId || lateByMs !== 0 ? await routeOf(records, before) : null;
  const entries = entriesOf({ session: after, route: route && shifted(route, lateByMs) });
  if (hasNewId) await records.replace(entriesOf({ session: before, route }).map(keyOf), entries);
  else await records.save(entries);
}

/** Gives back what `restoreSession` needs. */
export async function deleteSession(records: Records, session: Session): Promise<WholeSession> {
  const whole = { session, route: await routeOf(records, session) };
  await records.remove(entriesOf(whole).map(keyOf));
  return whole;
}

/** A deleted id stays deleted on every phone, so the session comes back under a new one. */
export function restoreSession(records: Records, { session, route }: WholeSession, id: string) {
  return records.save(entriesOf({ session: { ...session, id }, route }));
}
