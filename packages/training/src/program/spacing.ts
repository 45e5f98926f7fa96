import { exerciseById } from '../catalog';
import type { PlannedSession } from '../model/program';
import type { Pattern } from '../model/vocabulary';
import { sum } from '../units/numbers';
import { MOST_LEG_SETS_BEFORE_A_KEY_RUN } from './lifting/limits';
import { MAIN_PATTERNS } from './lifting/workout';

function setsIn(session: PlannedSession, pattern: Pattern): number {
  if (session.type === 'run') return 0;
  const items = session.items.filter((item) => exerciseById(item.exerciseId).pattern === pattern);
  return sum(items.map(({ sets }) => sets));
}

/** Intervals or a long run. */
export function isKeyRun(session: PlannedSession): boolean {
  return session.type === 'run' && session.runTarget.kind !== 'easy';
}

export function isHeavyLegs(session: PlannedSession): boolean {
  return setsIn(session, 'squat') + setsIn(session, 'hinge') > MOST_LEG_SETS_BEFORE_A_KEY_RUN;
}

/** The main patterns that both sessions train. Sessions on days in a row should share none. */
export function sharedPatterns(a: PlannedSession, b: PlannedSession): Pattern[] {
  return MAIN_PATTERNS.filter((pattern) => setsIn(a, pattern) > 0 && setsIn(b, pattern) > 0);
}
