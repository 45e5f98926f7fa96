import {
  activeSeconds,
  advanceSteps,
  currentPace,
  gpsQuality,
  isPaused,
  METRES_PER_KM,
  paceVerdict,
  stepStatus,
  trackMetres,
  type GpsQuality,
  type PaceVerdict,
  type StepProgress,
  type StepStatus,
} from '@plimsoll/training';

import type { ActiveRun } from './activeRun';

/** Over less than this, an average pace is mostly the wait for a signal. */
const LEAST_KM_FOR_A_PACE = 0.05;
/** The current pace takes this long to forget the step before. */
const SETTLING_SEC = 25;

const UNMEASURED = { distanceKm: null, pace: null, averagePace: null, verdict: null, gps: null };

/** What a run shows at one instant. Paces are in seconds a kilometre. */
export interface RunView {
  seconds: number;
  /** Null without GPS, as are the paces, the verdict and `gps`. */
  distanceKm: number | null;
  pace: number | null;
  averagePace: number | null;
  verdict: PaceVerdict | null;
  gps: GpsQuality | null;
  /** It equals the number of steps once they are all done. */
  stepIndex: number;
  /** Null on a free run, and once the steps are all done. */
  current: StepStatus | null;
}

export function stepProgressAt(run: ActiveRun, now: number): StepProgress {
  const totals = { metres: trackMetres(run.track), seconds: activeSeconds(run, now) };
  return advanceSteps(run.stepProgress, run.steps, totals);
}

export function runView(run: ActiveRun, now: number): RunView {
  const progress = stepProgressAt(run, now);
  const { seconds, metres } = progress.latest;
  const current = stepStatus(progress, run.steps);
  const timed = { seconds, stepIndex: progress.index, current };
  if (!run.usesGps) return { ...timed, ...UNMEASURED };

  const distanceKm = metres / METRES_PER_KM;
  const pace = currentPace(run, now);
  const canJudge = current && pace && seconds - progress.stepStart.seconds >= SETTLING_SEC;
  return {
    ...timed,
    distanceKm,
    pace,
    averagePace: distanceKm >= LEAST_KM_FOR_A_PACE ? seconds / distanceKm : null,
    verdict: canJudge ? paceVerdict(pace, current.step.effort, run.best5kSec) : null,
    gps: gpsQuality(run.track.lastFix, now),
  };
}

export function isAutoPaused(run: ActiveRun): boolean {
  return isPaused(run) && run.pauses.at(-1)?.from === run.autoPausedFrom;
}
