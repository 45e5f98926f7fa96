import type { Experience, Pattern } from '../../model/vocabulary';
import { PHASES } from '../phases';
import { liftingSeconds } from './time';
import { MAIN_PATTERNS, ofPattern, setsOf, targetOf, type Lift } from './workout';

const MOST_WEEKLY_SETS: Record<Experience, number> = {
  beginner: 10,
  intermediate: 16,
  advanced: 20,
};
export const MOST_LEG_SETS_BEFORE_A_KEY_RUN = 4;
const PULL_TO_PUSH = { least: 0.75, most: 1.5 };
const MOST_LIFTS = { inASession: 8, ofAPattern: 3, carries: 2 };
const LEAST_SHARE_OF_SESSION = 0.7;

export function fitsIn(minutes: number, lifts: readonly Lift[]): boolean {
  return PHASES.every((phase) => {
    const targets = lifts.map((lift) => ({
      perSide: lift.exercise.perSide,
      ...targetOf(lift, phase),
    }));
    return liftingSeconds(targets) <= minutes * 60;
  });
}

/** Counts one side of per-side work, since a trainee may do the other while the first rests. */
export function fallsShortOf(minutes: number, lifts: readonly Lift[]): boolean {
  return PHASES.some((phase) => {
    const targets = lifts.map((lift) => targetOf(lift, phase));
    return liftingSeconds(targets) < minutes * 60 * LEAST_SHARE_OF_SESSION;
  });
}

export function isCrowded(pattern: Pattern, lifts: readonly Lift[]): boolean {
  const mostOfPattern = pattern === 'carry' ? MOST_LIFTS.carries : MOST_LIFTS.ofAPattern;
  return lifts.length > MOST_LIFTS.inASession || ofPattern(pattern, lifts).length > mostOfPattern;
}

export function isHeavyOnLegs(lifts: readonly Lift[]): boolean {
  return setsOf('squat', lifts) + setsOf('hinge', lifts) > MOST_LEG_SETS_BEFORE_A_KEY_RUN;
}

export function isOverWeeklyLimit(
  pattern: Pattern,
  week: readonly Lift[],
  experience: Experience,
): boolean {
  return MAIN_PATTERNS.includes(pattern) && setsOf(pattern, week) > MOST_WEEKLY_SETS[experience];
}

/** Push or pull, if it has too few sets beside the other. A pattern that was dropped never lags. */
export function laggingPattern(week: readonly Lift[]): Pattern | undefined {
  const push = setsOf('push', week);
  const pull = setsOf('pull', week);
  if (push === 0 || pull === 0) return undefined;
  if (pull < push * PULL_TO_PUSH.least) return 'pull';
  return pull > push * PULL_TO_PUSH.most ? 'push' : undefined;
}

export function isTooFarAhead(pattern: Pattern, week: readonly Lift[]): boolean {
  if (pattern === 'push') return laggingPattern(week) === 'pull';
  return pattern === 'pull' && laggingPattern(week) === 'push';
}
