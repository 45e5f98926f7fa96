import {
  isWaiting,
  planCalendar,
  project,
  type Day,
  type PlannedSession,
  type Session,
  type Trainee,
} from '@plimsoll/training';

/** The next week's worth of the plan's sessions that are neither done nor skipped. */
export function openSessions(trainee: Trainee, today: Day): PlannedSession[] {
  return planCalendar(trainee, today)
    .filter(isWaiting)
    .slice(0, trainee.profile.weekdays.length)
    .map(({ planned }) => planned);
}

/** The open sessions that one could count as. Work from before the program counts as none. */
export function couldCountAs(session: Session, trainee: Trainee, today: Day): PlannedSession[] {
  const isFree = !session.planned && session.state === 'finished';
  if (!isFree || session.day < trainee.program.startDate) return [];
  return openSessions(trainee, today).filter(({ type }) => type === session.type);
}

/**
 * The session as the plan's. What was done stays as it was logged. A run takes the target that the
 * plan had for it, since the next run is worked out from whether that was met.
 */
export function countAsPlanned(
  session: Session,
  planned: PlannedSession,
  trainee: Trainee,
): Session {
  const earlier = trainee.sessions.filter(({ startedAt }) => startedAt < session.startedAt);
  const asked = project({ ...trainee, sessions: earlier }, planned, session.day);
  if (session.type !== 'run' || asked.type !== 'run') return { ...session, planned: asked.planned };
  const { target } = asked;
  return { ...session, planned: asked.planned, run: { ...session.run, kind: target.kind, target } };
}

/** Opens the planned session again. */
export function countAsExtra({ planned, ...session }: Session): Session {
  if (session.type !== 'run') return session;
  const { target, ...run } = session.run;
  return { ...session, run };
}
