import type { ProfileAnswers } from '../../model/profile';
import type { RunTarget } from '../../model/targets';
import { roundTo } from '../../units/numbers';
import { LIGHT_WEEK, normalWeeksBefore } from '../phases';
import type { RunDay } from '../week/layout';
import { distancesAfter } from './distances';
import { easyPaceSecPerKm } from './pace';
import { runOfDistance, STRIDES } from './runOfDistance';
import { isNewToRunning, RUN_WALK_LADDER, STEADY_JOG } from './runWalk';

const LIGHT_WEEK_SHARE = 0.75;
/** Below this, rounding to a tenth of a kilometre would make the light week's cut too coarse. */
const VERY_SHORT_KM = 2;
const MOST_RUN_WALK_MINUTES = 30;

/** The length of an interval repeat, by week. */
const FAST_M: Record<number, number> = { 1: 400, 2: 400, 3: 600, 5: 600, 6: 800, 7: 800, 8: 1000 };
/** Strides grow into surges, for a runner with enough running behind them. */
const SURGE_M: Record<number, number> = { 2: 200, 3: 200, 5: 300, 6: 300, 7: 400, 8: 400 };
const LEAST_WEEKLY_KM_FOR_SURGES = 12;

function fastMetresIn(
  week: number,
  { kind, strides }: RunDay,
  { weeklyRunKm }: ProfileAnswers,
): number | undefined {
  if (kind === 'interval') return FAST_M[week];
  if (!strides) return undefined;
  const surgeM = weeklyRunKm >= LEAST_WEEKLY_KM_FOR_SURGES ? SURGE_M[week] : undefined;
  return surgeM ?? STRIDES.fastM;
}

/** The light week is a shorter copy of the week before it. */
function weeksOfGrowth(week: number): number {
  return normalWeeksBefore(week === LIGHT_WEEK ? week - 1 : week);
}

/** A rung a week, or one a fortnight for someone who jogs once a week. */
function runWalkInWeek(week: number, jogsAWeek: number, answers: ProfileAnswers): RunTarget {
  const rung = Math.floor(weeksOfGrowth(week) / (jogsAWeek === 1 ? 2 : 1));
  const minutes = Math.min(answers.sessionMinutes, MOST_RUN_WALK_MINUTES);
  return {
    kind: 'easy',
    minutes: week === LIGHT_WEEK ? Math.round(minutes * LIGHT_WEEK_SHARE) : minutes,
    runWalk: RUN_WALK_LADDER[rung] ?? STEADY_JOG,
  };
}

/** The target for one of a week's `runs`. */
export function runInWeek(
  week: number,
  run: RunDay,
  runs: readonly RunDay[],
  answers: ProfileAnswers,
): RunTarget {
  if (isNewToRunning(answers)) return runWalkInWeek(week, runs.length, answers);

  const pace = easyPaceSecPerKm(answers);
  const { kind } = run;
  const kinds = runs.map((each) => each.kind);
  const km = distancesAfter(weeksOfGrowth(week), kinds, answers)[kind];
  if (week !== LIGHT_WEEK) return runOfDistance(kind, km, pace, fastMetresIn(week, run, answers));

  const lightKm = roundTo(km * LIGHT_WEEK_SHARE, km < VERY_SHORT_KM ? 2 : 1);
  return runOfDistance(kind === 'interval' ? 'easy' : kind, lightKm, pace);
}
