import type { ProfileAnswers } from '../model/profile';
import { buildWorkouts } from './lifting/buildWorkouts';
import { liftingNotes } from './lifting/notes';
import type { Workout } from './lifting/workout';
import { runningNotes } from './runs/notes';
import { chooseLayout } from './week/chooseLayout';
import type { RunDay } from './week/layout';
import { withStrides } from './week/strides';

export interface WeekPlan {
  workouts: Workout[];
  runs: RunDay[];
  notes: string[];
}

export interface WeekSummary {
  lifts: number;
  runs: number;
  notes: string[];
}

/** The normal week that all eight are made from. */
export function planWeek(answers: ProfileAnswers): WeekPlan {
  const { runs, lifts } = chooseLayout(answers);
  const workouts = buildWorkouts(lifts, answers);
  const kinds = runs.map(({ kind }) => kind);
  return {
    workouts,
    runs: withStrides(runs, answers),
    notes: [...runningNotes(kinds, answers), ...liftingNotes(workouts, answers)],
  };
}

/** What these answers would give, for showing before the program is made. */
export function describeWeek(answers: ProfileAnswers): WeekSummary {
  const { workouts, runs, notes } = planWeek(answers);
  return { lifts: workouts.length, runs: runs.length, notes };
}
