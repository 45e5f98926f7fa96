import type { PlannedItem } from '../../model/program';
import type { Phase } from '../phases';
import { liftsIn, setsOf, targetOf, type Lift, type Workout } from './workout';

const RUNNING_ORDER = ['compound', 'isolation', 'carry', 'core'];
const LETTERS = 'ABCDEF';

function placeOf({ exercise: { pattern, compound } }: Lift): number {
  if (pattern === 'carry' || pattern === 'core') return RUNNING_ORDER.indexOf(pattern);
  return RUNNING_ORDER.indexOf(compound ? 'compound' : 'isolation');
}

export function itemsOf(workout: Workout, phase: Phase): PlannedItem[] {
  return liftsIn(workout)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((lift) => ({ exerciseId: lift.exercise.id, ...targetOf(lift, phase) }));
}

/** Named for what it holds, since limitations can take away what it was meant for. */
function nameOf(workout: Workout): string {
  const lifts = liftsIn(workout);
  const legs = setsOf('hinge', lifts) > 0;
  const push = setsOf('push', lifts) > 0;
  const pull = setsOf('pull', lifts) > 0;
  if (legs && workout.lightLegs) return 'Upper focus';
  if (legs) return push || pull ? 'Full body' : 'Lower body';
  if (push) return pull ? 'Upper body' : 'Push';
  return pull ? 'Pull' : 'Core';
}

/** `Full body`, or `Full body B` where the week has more than one. */
export function titleOf(workout: Workout, week: readonly Workout[]): string {
  const name = nameOf(workout);
  const namesakes = week.filter((other) => nameOf(other) === name);
  return namesakes.length > 1 ? `${name} ${LETTERS.charAt(namesakes.indexOf(workout))}` : name;
}
