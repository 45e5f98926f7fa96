import { exerciseById, type Pattern, type PlannedSession, type Session } from '@plimsoll/training';

import type { SessionKind } from '../understanding/details';

export const SESSION_NOUNS: Record<SessionKind, string> = {
  long: 'long run',
  interval: 'interval run',
  easy: 'easy run',
  run: 'run',
  legs: 'leg workout',
  upper: 'upper-body workout',
  strength: 'lifting session',
};

const HALF_OF_BODY: Partial<Record<Pattern, SessionKind>> = {
  squat: 'legs',
  hinge: 'legs',
  push: 'upper',
  pull: 'upper',
};

/** Any session is of no kind in particular. */
export function isOfKind(session: PlannedSession | Session, kind?: SessionKind): boolean {
  if (!kind || kind === session.type) return true;
  if (session.type === 'run')
    return kind === ('run' in session ? session.run : session.runTarget).kind;

  const lifts = 'lifts' in session ? session.lifts : session.items;
  return lifts.some(({ exerciseId }) => HALF_OF_BODY[exerciseById(exerciseId).pattern] === kind);
}
