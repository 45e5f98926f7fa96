import type { ProfileAnswers } from '../model/profile';
import type { PlannedRun, PlannedStrength, Program } from '../model/program';
import { RUN_KIND_LABELS } from '../model/labels';
import { weekdayOf } from '../units/days';
import { lighten } from './lifting/lighten';
import { itemsOf, titleOf } from './lifting/present';
import { LIGHT_WEEK, phaseOf, WEEKS } from './phases';
import { planWeek, type WeekPlan } from './planWeek';
import { runInWeek } from './runs/runInWeek';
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
  const kinds = runs.map(({ kind }) => kind);
  return runs.map(({ weekday, kind }) => {
    const runTarget = runInWeek(week, kind, kinds, answers);
    const title = runTarget.runWalk ? 'Run and walk' : RUN_KIND_LABELS[runTarget.kind];
    return { type: 'run', weekday, title, runTarget };
  });
}

/** Week 1 is the seven days from `startDate`. The start changes the order of days, not their work. */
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
