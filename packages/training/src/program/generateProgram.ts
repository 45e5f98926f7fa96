import type { ProfileAnswers } from '../model/profile';
import type { PlannedRun, PlannedStrength, Program } from '../model/program';
import { weekdayOf } from '../units/days';
import { lighten } from './lifting/lighten';
import { itemsOf, titleOf } from './lifting/present';
import { LIGHT_WEEK, phaseOf, WEEKS } from './phases';
import { planWeek, type WeekPlan } from './planWeek';
import { runInWeek } from './runs/runInWeek';
import { runTitle } from './runs/runTitle';
import { daysIntoWeek } from './week/weekdays';

type Unplaced<Session> = Omit<Session, 'id' | 'week' | 'dayIndex'>;

function liftingIn(week: number, plan: WeekPlan): Unplaced<PlannedStrength>[] {
  const workouts = week === LIGHT_WEEK ? lighten(plan.workouts) : plan.workouts;
  return workouts.map((workout) => ({
    type: 'strength',
    weekday: workout.weekday,
    title: titleOf(workout, workouts),
    items: itemsOf(workout, phaseOf(week)),
  }));
}

function runningIn(
  week: number,
  { runs }: WeekPlan,
  answers: ProfileAnswers,
): Unplaced<PlannedRun>[] {
  return runs.map((run) => {
    const runTarget = runInWeek(week, run, runs, answers);
    return { type: 'run', weekday: run.weekday, title: runTitle(runTarget), runTarget };
  });
}

/** `startDate` sets which weekday opens each week. It changes no weekday's work. */
export function generateProgram(
  answers: ProfileAnswers,
  { id, startDate }: Pick<Program, 'id' | 'startDate'>,
): Program {
  const plan = planWeek(answers);
  const firstWeekday = weekdayOf(startDate);
  const sessions = WEEKS.flatMap((week) =>
    [...liftingIn(week, plan), ...runningIn(week, plan, answers)]
      .sort((a, b) => daysIntoWeek(a.weekday, firstWeekday) - daysIntoWeek(b.weekday, firstWeekday))
      .map((session, dayIndex) => ({ id: `w${week}d${dayIndex + 1}`, week, dayIndex, ...session })),
  );
  return { id, startDate, lightWeek: LIGHT_WEEK, sessions, notes: plan.notes };
}
