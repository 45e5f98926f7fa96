import type { Account } from '../../context/account';
import { finishRun } from '../run/finishRun';
import { finishWorkout } from '../workout/finishWorkout';
import { applyWorkoutAction, type WorkoutAction } from '../workout/workoutActions';
import type { ActiveSession } from './activeSession';
import { paused, resumed } from './sessionClock';

export type SessionAction =
  { type: 'pause' } | { type: 'resume' } | { type: 'finish' } | WorkoutAction;

/** An action, with the session and turn that the trainee was looking at when they chose it. */
export interface SessionCommand {
  sessionId: string;
  turn: number;
  action: SessionAction;
}

function apply(
  session: ActiveSession,
  action: Exclude<SessionAction, { type: 'finish' }>,
  now: number,
): ActiveSession {
  if (action.type === 'pause') return paused(session, now);
  if (action.type === 'resume') return resumed(session, now);
  return session.type === 'strength' ? applyWorkoutAction(session, action, now) : session;
}

/**
 * Takes commands from the screen, the lock screen and the wrist alike. Each one that is taken moves
 * the turn on, so one that is repeated, stale or out of order changes nothing.
 */
export function handleCommand(
  { active }: Pick<Account, 'active'>,
  { sessionId, turn, action }: SessionCommand,
  now: number,
): Promise<void> {
  if (action.type === 'finish') {
    return active.end(sessionId, (session) => {
      if (session.turn !== turn) return null;
      return session.type === 'run' ? finishRun(session, active, now) : finishWorkout(session, now);
    });
  }
  return active.update(sessionId, (session) => {
    const next = session.turn === turn ? apply(session, action, now) : session;
    return next === session ? session : { ...next, turn: turn + 1 };
  });
}
