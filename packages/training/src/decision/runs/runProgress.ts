import type { PlannedRun } from '../../model/program';
import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import type { RunKind } from '../../model/vocabulary';
import { minutesAvailableFor, nextRunWalk } from '../../program';
import { formatCount, formatDistance } from '../../units/format';
import { MAX_RPE_TO_PROGRESS, notEarned, rpeText, type Verdict } from '../verdict';
import { plannedRunsIn, type HeldRun } from './heldRun';
import { hitTarget, kmIn, normalRuns } from './pastRuns';
import { atDistance } from './resize';
import { roomInWeek } from './weeklyCap';

const PROGRESS_SHARE = 1.1;
const MOST_OF_FIRST_WEEK = 1.25;
const FEWEST_RUNS_ON_A_RUNG = 2;

const FINISH_IT = `Finish today's at RPE ${MAX_RPE_TO_PROGRESS} or less to earn Progress.`;
const RUN_NAMES: Record<RunKind, string> = {
  easy: 'easy run',
  interval: 'interval run',
  long: 'long run',
};

interface RunStep {
  target: RunTarget;
  verdict: Verdict;
}

/** A run's step on a day that allows Progress. */
export function progressedRun(trainee: Trainee, planned: PlannedRun, held: HeldRun): RunStep {
  const step = { target: held.target, verdict: runVerdict(trainee, held) };
  if (!step.verdict.earned) return step;
  const { runWalk } = held.target;
  return runWalk ? withMoreJogging(trainee, runWalk, step) : further(trainee, planned, step);
}

function runVerdict({ sessions }: Trainee, held: HeldRun): Verdict {
  const name = RUN_NAMES[held.target.kind];
  const last = normalRuns(sessions).find(({ kind }) => kind === held.target.kind);
  if (!last) return notEarned(`this first ${name} sets your baseline`, FINISH_IT);
  if (!hitTarget(last)) return notEarned(`your last ${name} fell short`, FINISH_IT);
  if (held.last && !hitTarget(held.last))
    return notEarned('this run fell short last time', FINISH_IT);
  if (last.rpe === undefined) {
    return notEarned(`your last ${name} has no effort rating`, 'Rate your runs to earn Progress.');
  }
  if (last.rpe > MAX_RPE_TO_PROGRESS)
    return notEarned(`your last ${name} was ${rpeText(last.rpe)}`, FINISH_IT);
  return { earned: true, because: `you finished your last ${name} at ${rpeText(last.rpe)}` };
}

function further(trainee: Trainee, planned: PlannedRun, { target, verdict }: RunStep): RunStep {
  const { distanceKm: heldKm = 0 } = target;
  const wantedKm = heldKm * PROGRESS_SHARE;
  const limit = limitsOn(trainee, planned).reduce((a, b) => (b.km < a.km ? b : a));

  const grown = atDistance(target, Math.min(wantedKm, limit.km), trainee);
  if (grown.distanceKm <= heldKm)
    return { target, verdict: notEarned(limit.because, limit.advice) };
  if (grown.distanceKm === atDistance(target, wantedKm, trainee).distanceKm)
    return { target: grown, verdict };
  const because = `${verdict.because}. The step is small because ${limit.because}`;
  return { target: grown, verdict: { earned: true, because } };
}

function limitsOn(trainee: Trainee, planned: PlannedRun) {
  const { profile, program, settings } = trainee;
  const minutes = minutesAvailableFor(planned.runTarget.kind, profile);
  const opening = plannedRunsIn(program, 1).find(({ weekday }) => weekday === planned.weekday);
  const { roomKm, normalKm } = roomInWeek(trainee, planned);
  return [
    {
      km: kmIn(minutes, trainee),
      because: `this run is at your ${minutes}-minute limit`,
      advice: 'Allow more time in Profile to go further.',
    },
    {
      km: (opening?.runTarget.distanceKm ?? Infinity) * MOST_OF_FIRST_WEEK,
      because: 'this run is at its limit, 25% over week 1',
      advice: 'It grows again in your next program.',
    },
    {
      km: roomKm,
      because: `this week is at its limit, 10% over your usual ${formatDistance(normalKm, settings.distanceUnit)}`,
      advice: 'A full week of runs raises it.',
    },
  ];
}

/** Bones and tendons adapt more slowly than breath, so each rung lasts a week of runs. */
function withMoreJogging(
  { program, sessions }: Trainee,
  runWalk: NonNullable<RunTarget['runWalk']>,
  { target, verdict }: RunStep,
): RunStep {
  if (runWalk.walkSec === 0) {
    return {
      target,
      verdict: notEarned('you already jog the whole way', 'Your next program builds distance.'),
    };
  }
  const needed = Math.max(plannedRunsIn(program, 1).length, FEWEST_RUNS_ON_A_RUNG);
  const done = normalRuns(sessions)
    .slice(0, needed)
    .filter((run) => run.target.runWalk?.jogSec === runWalk.jogSec).length;
  if (done < needed) {
    const advice = `They get longer after ${formatCount(needed - done, 'more run')}.`;
    return { target, verdict: notEarned('your legs are still getting used to these jogs', advice) };
  }
  return { target: { ...target, runWalk: nextRunWalk(runWalk) }, verdict };
}
