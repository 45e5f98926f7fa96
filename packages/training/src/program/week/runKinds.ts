import type { ProfileAnswers } from '../../model/profile';
import { RUNNING_STRESSES, type BodyArea, type RunKind } from '../../model/vocabulary';
import { firstWeekDistances } from '../runs/distances';
import { easyPaceSecPerKm, minutesAvailableFor } from '../runs/pace';
import { runOfDistance } from '../runs/runOfDistance';
import { isNewToRunning } from '../runs/runWalk';
import { backToBackPairs, picksOf } from './weekdays';

/** Runs a week, by training days a week. The other days are for lifting. */
const RUNS: Record<'running' | 'hybrid' | 'seasonedHybrid', Record<number, number>> = {
  running: { 2: 2, 3: 3, 4: 3, 5: 4, 6: 5 },
  hybrid: { 2: 1, 3: 1, 4: 2, 5: 2, 6: 3 },
  seasonedHybrid: { 2: 1, 3: 2, 4: 2, 5: 3, 6: 4 },
};
const SEASONED_WEEKLY_KM = 25;

/** Anyone may run this often. More runs than that need the distance to fill them. */
const RUNS_FOR_ANYONE = 3;
const WEEKLY_KM_PER_RUN = 4;

const LONG_RUN_NEEDS = { weeklyKm: 8, minutes: 45, timesAverageRun: 1.25 };
const RUNS_NEEDED_FOR_INTERVALS = 3;

export function runsWanted({ goal, weekdays, weeklyRunKm }: ProfileAnswers): number {
  if (goal === 'strength') return 0;
  const row = goal === 'hybrid' && weeklyRunKm >= SEASONED_WEEKLY_KM ? 'seasonedHybrid' : goal;
  const fillable = Math.max(RUNS_FOR_ANYONE, Math.floor(weeklyRunKm / WEEKLY_KM_PER_RUN));
  return Math.min(RUNS[row][weekdays.length] ?? 0, fillable);
}

export function legLimitations({ limitations }: ProfileAnswers): BodyArea[] {
  return limitations.filter((area) => RUNNING_STRESSES.includes(area));
}

/** As many of the jogs as can each have a day without one on both sides. */
function jogsThatFit(jogs: number, weekdays: readonly number[]): number {
  const fits = picksOf(weekdays, jogs).some((days) => backToBackPairs(days) === 0);
  return fits ? jogs : jogsThatFit(jogs - 1, weekdays);
}

/** A run is only called long if it can be long: by the clock, or beside the week's other runs. */
function hasLongRun(runs: number, answers: ProfileAnswers): boolean {
  if (runs === 0 || answers.weeklyRunKm < LONG_RUN_NEEDS.weeklyKm) return false;
  const minutes = minutesAvailableFor('long', answers);
  if (minutes > answers.sessionMinutes) return true;
  if (runs === 1) return false;

  const averageMinutes = (answers.weeklyRunKm * easyPaceSecPerKm(answers)) / 60 / runs;
  return (
    minutes >= Math.min(LONG_RUN_NEEDS.minutes, averageMinutes * LONG_RUN_NEEDS.timesAverageRun)
  );
}

function filledWithEasy(runs: number, keyRuns: readonly RunKind[]): RunKind[] {
  return [...keyRuns, ...Array<RunKind>(runs - keyRuns.length).fill('easy')];
}

/** The runs of a normal week, in no order. */
export function runKindsFor(answers: ProfileAnswers): RunKind[] {
  const runs = runsWanted(answers);
  if (isNewToRunning(answers)) return filledWithEasy(jogsThatFit(runs, answers.weekdays), []);

  const long: RunKind[] = hasLongRun(runs, answers) ? ['long'] : [];
  const allEasy = filledWithEasy(runs, long);
  if (runs < RUNS_NEEDED_FOR_INTERVALS || legLimitations(answers).length > 0) return allEasy;

  const withIntervals = filledWithEasy(runs, [...long, 'interval']);
  const km = firstWeekDistances(withIntervals, answers).interval;
  const repeatsFit = runOfDistance('interval', km, easyPaceSecPerKm(answers)).kind === 'interval';
  return repeatsFit ? withIntervals : allEasy;
}
