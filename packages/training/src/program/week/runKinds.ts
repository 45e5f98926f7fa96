import type { ProfileAnswers } from '../../model/profile';
import { RUNNING_STRESSES, type BodyArea, type RunKind } from '../../model/vocabulary';
import { minutesAvailableFor } from '../runs/pace';
import { runInWeek } from '../runs/runInWeek';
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

const LONG_RUN_NEEDS = { weeklyKm: 8, minutes: 45 };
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

function hasLongRun(runs: number, answers: ProfileAnswers): boolean {
  if (runs === 0 || answers.weeklyRunKm < LONG_RUN_NEEDS.weeklyKm) return false;
  const minutes = minutesAvailableFor('long', answers);
  return minutes > answers.sessionMinutes || (runs > 1 && minutes >= LONG_RUN_NEEDS.minutes);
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
  const repeatsFit = runInWeek(1, 'interval', withIntervals, answers).kind === 'interval';
  return repeatsFit ? withIntervals : allEasy;
}
