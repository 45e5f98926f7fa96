import type { ProfileAnswers } from '../../model/profile';
import type { LiftDay } from '../week/layout';
import { essentialWorkout } from './essentials';
import {
  fallsShortOf,
  fitsIn,
  isCrowded,
  isHeavyOnLegs,
  isOverWeeklyLimit,
  laggingPattern,
} from './limits';
import { repertoireOf } from './selection';
import { FEWEST_SETS, liftsIn, type Lift, type Workout } from './workout';

const SOLID_SETS = 3;
const REST_STEP_SEC = 30;
const LONGEST_REST_SEC = { compound: 180, other: 90 };

/** One way to make a workout longer: the lifts that it may change, best first, and the change. */
interface Step {
  candidates: (workout: Workout) => Lift[];
  change: (lift: Lift) => Lift;
}

const addSets = (lift: Lift): Lift => ({ ...lift, sets: Math.max(lift.sets + 1, FEWEST_SETS) });

const addRest = (lift: Lift): Lift => ({
  ...lift,
  dose: { ...lift.dose, restSec: lift.dose.restSec + REST_STEP_SEC },
});

const canRestLonger = ({ exercise, dose }: Lift) =>
  dose.restSec + REST_STEP_SEC <= LONGEST_REST_SEC[exercise.compound ? 'compound' : 'other'];

/** The essential lifts reach three sets, and then the template is worked through in order. */
const BUILD_UP: Step[] = [
  {
    candidates: (workout) => liftsIn(workout).filter(({ sets }) => sets < SOLID_SETS),
    change: addSets,
  },
  {
    candidates: ({ planned }) => planned.filter(({ sets, dose }) => sets < dose.usualSets),
    change: addSets,
  },
];

/** A workout that is still short gets extra sets, then extra lifts, then longer rests. */
const TOP_UP: Step[] = [
  {
    candidates: ({ planned }) => planned.filter(({ sets, dose }) => sets < dose.mostSets),
    change: addSets,
  },
  {
    candidates: ({ spare }) => spare.filter(({ sets, dose }) => sets < dose.mostSets),
    change: addSets,
  },
  { candidates: (workout) => liftsIn(workout).filter(canRestLonger), change: addRest },
];

function staysWithinLimits(
  lift: Lift,
  changed: Lift,
  workout: Workout,
  week: readonly Workout[],
  answers: ProfileAnswers,
): boolean {
  const withChange = (lifts: Lift[]) => [...lifts.filter((other) => other !== lift), changed];
  const today = withChange(liftsIn(workout));
  const { pattern } = lift.exercise;
  if (isCrowded(pattern, today) || !fitsIn(answers.sessionMinutes, today)) return false;
  if (workout.lightLegs && isHeavyOnLegs(today)) return false;

  const thisWeek = withChange(week.flatMap(liftsIn));
  return !isOverWeeklyLimit(pattern, thisWeek, answers.experience) && !laggingPattern(thisWeek);
}

/** The workouts of a normal week. */
export function buildWorkouts(days: readonly LiftDay[], answers: ProfileAnswers): Workout[] {
  const repertoire = repertoireOf(answers);
  const week = days.map((day) => essentialWorkout(day, days, repertoire, answers));

  function tryStep({ candidates, change }: Step, workout: Workout): boolean {
    const lift = candidates(workout).find((candidate) =>
      staysWithinLimits(candidate, change(candidate), workout, week, answers),
    );
    if (lift) Object.assign(lift, change(lift));
    return lift !== undefined;
  }

  // Days take turns, so that the first does not use up the week's sets.
  function takeTurns(steps: readonly Step[], workouts: () => Workout[]): void {
    const grown = workouts().filter((workout) => steps.some((step) => tryStep(step, workout)));
    if (grown.length > 0) takeTurns(steps, workouts);
  }

  takeTurns(BUILD_UP, () => week);
  takeTurns(TOP_UP, () =>
    week.filter((workout) => fallsShortOf(answers.sessionMinutes, liftsIn(workout))),
  );
  return week;
}
