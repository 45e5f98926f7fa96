import type { PlannedSession } from '../model/program';
import { isHeavyLegs, isKeyRun, sharedPatterns } from '../program';

function isNewRunnersJog(session: PlannedSession): boolean {
  return session.type === 'run' && session.runTarget.runWalk !== undefined;
}

/** Why two sessions should not be trained on one day after the other, if they should not. */
export function clashBetween(first?: PlannedSession, second?: PlannedSession): string | undefined {
  if (!first || !second) return undefined;
  if (isKeyRun(second) && isHeavyLegs(first)) {
    return `This puts heavy legs the day before your ${second.title.toLowerCase()}.`;
  }
  if (isKeyRun(second) && isKeyRun(first)) return 'This puts two hard runs back to back.';
  if (isNewRunnersJog(first) && isNewRunnersJog(second)) {
    return 'This puts two jogs back to back. New runners need a day between them.';
  }
  if (sharedPatterns(first, second).length > 0) {
    return 'This trains the same muscles two days running.';
  }
  return undefined;
}
