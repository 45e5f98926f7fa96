import type { Route } from '../../model/runLog';
import type { RunSession, Session, StrengthSession } from '../../model/session';
import { historyOf, personalRecords, sessionVolumeKg } from '../../progress';

function isoTime(instant: number): string {
  return new Date(instant).toISOString();
}

function completedSession(userId: string, session: Session) {
  const { id, type, state, title, day, durationSec, notes, planned, importId } = session;
  return {
    id,
    userId,
    programId: planned?.programId,
    plannedSessionId: planned?.sessionId,
    importId,
    type,
    state,
    title,
    day,
    startedAt: isoTime(session.startedAt),
    endedAt: isoTime(session.endedAt),
    durationSec,
    notes,
    volumeKg: sessionVolumeKg(session),
    lifts: type === 'strength' ? session.lifts.map(({ sets, ...lift }) => lift) : undefined,
  };
}

function decisions({ id, decision, startedAt }: Session) {
  return decision ? [{ sessionId: id, ...decision, createdAt: isoTime(startedAt) }] : [];
}

function setLogs({ id: sessionId, lifts }: StrengthSession) {
  return lifts.flatMap(({ exerciseId, swappedFrom, sets }, liftIndex) =>
    sets.map((set, setIndex) => ({
      id: `${sessionId}:${liftIndex}:${setIndex}`,
      sessionId,
      exerciseId,
      setIndex,
      swappedFrom,
      ...set,
    })),
  );
}

function runLog({ id, durationSec, run: { hasRoute, ...run } }: RunSession, route?: Route) {
  return {
    sessionId: id,
    ...run,
    durationSec,
    // There was a pause wherever `stretch` goes up.
    route: route?.stretches.flatMap((points, stretch) =>
      points.map(({ lat, lng, t }) => ({ lat, lng, t, stretch })),
    ),
  };
}

/** A lift's record has an `exerciseId`, and a run's a `runDistance` in kilometres. */
function records(userId: string, sessions: Session[]) {
  const { lifts, runs } = personalRecords(historyOf(sessions));
  const endOf = new Map(sessions.map(({ id, endedAt }) => [id, isoTime(endedAt)]));
  const runRecords = runs.map(({ distanceKm, ...run }) => ({ ...run, runDistance: distanceKm }));

  return [...lifts, ...runRecords].map(({ key, day, ...record }) => ({
    id: key,
    userId,
    ...record,
    achievedAt: endOf.get(record.sessionId),
  }));
}

/** The sessions come oldest first. */
export function sessionEntities(userId: string, sessions: Session[], routes: Route[]) {
  const routeOf = new Map(routes.map((route) => [route.sessionId, route]));
  const workouts = sessions.filter((session) => session.type === 'strength');
  const runs = sessions.filter((session) => session.type === 'run');

  return {
    completedSessions: sessions.map((session) => completedSession(userId, session)),
    decisions: sessions.flatMap(decisions),
    setLogs: workouts.flatMap(setLogs),
    runLogs: runs.map((run) => runLog(run, routeOf.get(run.id))),
    personalRecords: records(userId, sessions),
  };
}
