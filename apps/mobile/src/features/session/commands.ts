import { paused, resumed } from '@plimsoll/training';

import type { Account } from '../../context/account';
import { finishRun } from '../run/recording/finishRun';
import { finishWorkout } from '../workout/finishWorkout';
import { applyWorkoutAction, type WorkoutAction } from '../workout/workoutActions';
import type { ActiveSession } from './activeSession';

/** A run takes `pause`, `resume`, `finish` and `discard`. */
export type SessionAction =
  | WorkoutAction
  | { type: 'finish' }
  /** Keeps a workout's sets in history, and leaves its planned session still to do. */
  | { type: 'abandon' }
  | { type: 'discard' };

/** An action, with the session and turn that the trainee was looking at when they chose it. */
export interface SessionCommand {
  sessionId: string;
  turn: number;
  action: SessionAction;
}

type Stores = Pick<Account, 'active' | 'records'>;

function apply(
  { records }: Stores,
  session: ActiveSession,
  action: WorkoutAction,
  now: number,
): ActiveSession {
  if (session.type === 'strength') {
    const { trainee } = records.state.getState();
    return trainee ? applyWorkoutAction(session, action, trainee, now) : session;
  }
  if (action.type === 'pause') return paused(session, now);
  return action.type === 'resume' ? resumed(session, now) : session;
}

/**
 * Takes commands from the screen, the lock screen and the wrist alike. Each one that is taken moves
 * the turn on, so one that is repeated, stale or out of order changes nothing.
 */
export function handleCommand(
  stores: Stores,
  { sessionId, turn, action }: SessionCommand,
  now: number,
): Promise<void> {
  const { active } = stores;
  if (action.type === 'finish' || action.type === 'abandon' || action.type === 'discard') {
    return active.end(sessionId, (session) => {
      if (session.turn !== turn) return null;
      if (action.type === 'discard') return [];
      if (session.type === 'run') return finishRun(session, active, now);
      return finishWorkout(session, now, action.type === 'abandon' ? 'abandoned' : 'finished');
    });
  }
  return active.update(sessionId, (session) => {
    const next = session.turn === turn ? apply(stores, session, action, now) : session;
    return next === session ? session : { ...next, turn: turn + 1 };
  });
}
