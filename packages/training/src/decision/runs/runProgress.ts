import type { Day } from '../../model/fields';
import type { PlannedRun } from '../../model/program';
import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import type { RunKind } from '../../model/vocabulary';
import { MAX_RPE_TO_PROGRESS, notEarned, rpeText, type Verdict } from '../verdict';
import type { HeldRun } from './heldRun';
import { distanceLimit, PROGRESS_SHARE, type DistanceLimit } from './limits';
import { hitTarget, normalRuns } from './pastRuns';
import { atDistance } from './resize';
import { withMoreJogging } from './runWalkProgress';

const SMALLEST_STEP_KM = 0.1;
const LEAST_SHARE_WORTH_A_STEP = 1.03;

const FINISH_IT = `Finish this one at RPE ${MAX_RPE_TO_PROGRESS} or less to earn Progress.`;
const RUN_NAMES: Record<RunKind, string> = {
  easy: 'easy run',
  interval: 'interval run',
  long: 'long run',
};

/** A run's target, and why it has grown or not. */
export interface JudgedRun {
  target: RunTarget;
  verdict: Verdict;
}

/** A run's target on a day that allows Progress. */
export function progressedRun(
  trainee: Trainee,
  planned: PlannedRun,
  held: HeldRun,
  day: Day,
): JudgedRun {
  const step = { target: held.target, verdict: runVerdict(trainee, held) };
  if (!step.verdict.earned) return step;
  const { runWalk } = held.target;
  return runWalk
    ? withMoreJogging(trainee, runWalk, step)
    : further(trainee, distanceLimit(trainee, planned, day), step);
}

function runVerdict({ sessions }: Trainee, held: HeldRun): Verdict {
  if (held.restarted) return notEarned('this run sets a new baseline after months off', FINISH_IT);
  const name = RUN_NAMES[held.target.kind];
  const last = normalRuns(sessions).find(({ kind }) => kind === held.target.kind);
  if (!last) return notEarned(`this first ${name} sets your baseline`, FINISH_IT);
  if (!hitTarget(last)) return notEarned(`your last ${name} fell short`, FINISH_IT);
  if (held.last && !hitTarget(held.last)) {
    return notEarned('this run fell short last time', FINISH_IT);
  }
  if (last.rpe === undefined) {
    return notEarned(`your last ${name} has no effort rating`, 'Rate your runs to earn Progress.');
  }
  if (last.rpe > MAX_RPE_TO_PROGRESS) {
    return notEarned(`your last ${name} was ${rpeText(last.rpe)}`, FINISH_IT);
  }
  return { earned: true, because: `you finished your last ${name} at ${rpeText(last.rpe)}` };
}

function further(
  trainee: Trainee,
  limit: DistanceLimit,
  { target, verdict }: JudgedRun,
): JudgedRun {
  const { distanceKm: heldKm = 0 } = target;
  const wanted = atDistance(
    target,
    Math.max(heldKm * PROGRESS_SHARE, heldKm + SMALLEST_STEP_KM),
    trainee,
  );
  const allowed = atDistance(target, limit.km, trainee);
  if (allowed.distanceKm >= wanted.distanceKm) return { target: wanted, verdict };
  if (allowed.distanceKm < heldKm * LEAST_SHARE_WORTH_A_STEP) {
    return { target, verdict: limit.verdict };
  }

  const because = `${verdict.because}. The step is small because ${limit.verdict.because}`;
  return { target: allowed, verdict: { earned: true, because } };
}
