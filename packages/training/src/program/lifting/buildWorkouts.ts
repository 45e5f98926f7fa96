import type { ProfileAnswers } from '../../model/profile';
import type { LiftDay } from '../week/layout';
import { essentialWorkout } from './essentials';
import {
  fallsShortOf,
  fitsIn,
  isCrowded,
  isHeavyOnLegs,
  isOverWeeklyLimit,
  isTooFarAhead,
} from './limits';
import { repertoireOf } from './selection';
import { BUILD_UP, TOP_UP, type Step } from './steps';
import { liftsIn, type Lift, type Workout } from './workout';

/** Changes the first candidate that can change within every limit, and says whether one could. */
function tryStep(
  { candidates, change }: Step,
  workout: Workout,
  week: readonly Workout[],
  answers: ProfileAnswers,
): boolean {
  const liftsToday = liftsIn(workout);
  const liftsOnOtherDays = week.filter((other) => other !== workout).flatMap(liftsIn);

  function mayChange(lift: Lift): boolean {
    const { pattern } = lift.exercise;
    const today = liftsToday.filter((other) => other !== lift).concat(change(lift));
    const thisWeek = today.concat(liftsOnOtherDays);
    return (
      !isCrowded(pattern, today) &&
      !(workout.lightLegs && isHeavyOnLegs(today)) &&
      !isOverWeeklyLimit(pattern, thisWeek, answers.experience) &&
      fitsIn(answers.sessionMinutes, today) &&
      !isTooFarAhead(pattern, thisWeek)
    );
  }

  const lift = candidates(workout).find(mayChange);
  if (lift) Object.assign(lift, change(lift));
  return lift !== undefined;
}

/** The workouts of a normal week: the essentials, grown a set at a time until a limit stops them. */
export function buildWorkouts(days: readonly LiftDay[], answers: ProfileAnswers): Workout[] {
  const repertoire = repertoireOf(answers);
  const week = days.map((day) => essentialWorkout(day, days, repertoire, answers));

  // Days take turns, smallest first, so that one does not use up the week's sets.
  function takeTurns(steps: readonly Step[], wantsMore: (workout: Workout) => boolean): void {
    const waiting = week.filter(wantsMore).sort((a, b) => liftsIn(a).length - liftsIn(b).length);
    let anyGrew = false;
    for (const workout of waiting) {
      if (steps.some((step) => tryStep(step, workout, week, answers))) anyGrew = true;
    }
    if (anyGrew) takeTurns(steps, wantsMore);
  }

  takeTurns(BUILD_UP, () => true);
  takeTurns(TOP_UP, (workout) => fallsShortOf(answers.sessionMinutes, liftsIn(workout)));
  return week;
}
