import { clamp } from '../units/numbers';
import { RUN_START, totalsAt, type RunTotals } from './splits';
import type { RunStep } from './steps';

/** How far through its steps a run is. It is plain JSON. */
export interface StepProgress {
  /** It equals the number of steps once they are all done. */
  index: number;
  stepStart: RunTotals;
  latest: RunTotals;
}

export interface StepStatus {
  step: RunStep;
  /** In the step's own measure. */
  left: number;
  /** From 0 to 1. */
  done: number;
  next: RunStep | null;
}

export const FIRST_STEP: StepProgress = { index: 0, stepStart: RUN_START, latest: RUN_START };

/** A step ends where it was due to, however late the news comes, so the next is not cut short. */
export function advanceSteps(
  progress: StepProgress,
  steps: readonly RunStep[],
  totals: RunTotals,
): StepProgress {
  const step = steps[progress.index];
  const due = step ? progress.stepStart[step.measure] + step.amount : Infinity;
  if (!step || totals[step.measure] < due) return { ...progress, latest: totals };
  const end = totalsAt(progress.latest, totals, step.measure, due);
  return advanceSteps({ index: progress.index + 1, stepStart: end, latest: end }, steps, totals);
}

/** Null once every step is done. */
export function stepStatus(progress: StepProgress, steps: readonly RunStep[]): StepStatus | null {
  const { index, stepStart, latest } = progress;
  const step = steps[index];
  if (!step) return null;
  const covered = clamp(latest[step.measure] - stepStart[step.measure], 0, step.amount);
  const next = steps[index + 1] ?? null;
  return { step, left: step.amount - covered, done: covered / step.amount, next };
}
