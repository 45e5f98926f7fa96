import type { Exercise } from '../../model/exercise';
import { PATTERNS, type Goal, type Pattern } from '../../model/vocabulary';
import type { Focus, LiftDay } from '../week/layout';
import type { Slot } from './slots';
import { TEMPLATES } from './templates';

/** The two halves share no pattern, so they can be trained on days in a row. */
const UPPER_LOWER: Record<Focus, readonly Pattern[]> = {
  full: PATTERNS,
  lower: ['squat', 'hinge', 'core'],
  upper: ['push', 'pull', 'carry'],
};

/** The halves for a trainee whose limitations leave too little for a leg day. */
const PUSH_PULL: Record<Focus, readonly Pattern[]> = {
  full: PATTERNS,
  lower: ['push', 'squat', 'core'],
  upper: ['pull', 'carry'],
};

export function hasLegDays(repertoire: readonly Exercise[]): boolean {
  return repertoire.some(({ pattern }) => pattern === 'hinge');
}

export function patternsOn(
  { focus }: LiftDay,
  repertoire: readonly Exercise[],
): readonly Pattern[] {
  return (hasLegDays(repertoire) ? UPPER_LOWER : PUSH_PULL)[focus];
}

function templatesFor(
  { focus, lightLegs }: LiftDay,
  goal: Goal,
  repertoire: readonly Exercise[],
): Slot[][] {
  if (lightLegs) return TEMPLATES.beforeKeyRun;
  if (focus === 'full') return goal === 'running' ? TEMPLATES.runner : TEMPLATES.full;
  return hasLegDays(repertoire) ? TEMPLATES[focus] : TEMPLATES.upper;
}

/** Days of one kind take its A, B and C sessions in turn. */
export function slotsOn(
  day: LiftDay,
  week: readonly LiftDay[],
  goal: Goal,
  repertoire: readonly Exercise[],
): Slot[] {
  const templates = templatesFor(day, goal, repertoire);
  const alike = week.filter(
    ({ focus, lightLegs }) => focus === day.focus && lightLegs === day.lightLegs,
  );
  // Lower A and Upper A already hold the lifts of Full body A.
  const skipsA = day.focus === 'full' && week.some(({ focus }) => focus === 'lower');
  const turn = alike.indexOf(day) + (skipsA ? 1 : 0);
  return templates[turn % templates.length] ?? [];
}
