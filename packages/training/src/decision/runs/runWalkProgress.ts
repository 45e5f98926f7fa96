import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import { nextRunWalk } from '../../program';
import { formatCount } from '../../units/format';
import { notEarned } from '../verdict';
import { plannedRunsIn } from './heldRun';
import { AT_PROGRAM_LIMIT, atTimeLimit, MOST_OF_FIRST_WEEK, PROGRESS_SHARE } from './limits';
import { normalRuns } from './pastRuns';
import type { JudgedRun } from './runProgress';

const FEWEST_RUNS_ON_A_RUNG = 2;

/** Bones and tendons adapt more slowly than breath, so each rung lasts a week of runs. */
export function withMoreJogging(
  trainee: Trainee,
  runWalk: NonNullable<RunTarget['runWalk']>,
  { target, verdict }: JudgedRun,
): JudgedRun {
  const { program, sessions } = trainee;
  const step =
    runWalk.walkSec > 0
      ? { target: { ...target, runWalk: nextRunWalk(runWalk) }, verdict }
      : longerJog(trainee, { target, verdict });

  const needed = Math.max(plannedRunsIn(program, 1).length, FEWEST_RUNS_ON_A_RUNG);
  const done = normalRuns(sessions)
    .slice(0, needed)
    .filter((run) => run.target.runWalk?.jogSec === runWalk.jogSec)
    .filter((run) => run.target.minutes === target.minutes).length;
  if (!step.verdict.earned || done === needed) return step;

  const advice = `They get longer after ${formatCount(needed - done, 'more run')}.`;
  return { target, verdict: notEarned('your legs are still getting used to these jogs', advice) };
}

/** With no walking left to trade, the time grows. */
function longerJog({ program, profile }: Trainee, { target, verdict }: JudgedRun): JudgedRun {
  const { minutes: held = 0 } = target;
  const opening = plannedRunsIn(program, 1)[0]?.runTarget.minutes ?? held;
  const minutes = Math.floor(
    Math.min(held * PROGRESS_SHARE, opening * MOST_OF_FIRST_WEEK, profile.sessionMinutes),
  );
  if (minutes > held) return { target: { ...target, minutes }, verdict };
  return { target, verdict: held < profile.sessionMinutes ? AT_PROGRAM_LIMIT : atTimeLimit(held) };
}
