import { clockZero, isPaused, splitCue, stepCue, type RunCue } from '@plimsoll/training';

import type { ActiveRun } from '../activeRun';
import { runView } from '../runView';

export function cueForStep({ steps, unit, best5kSec }: ActiveRun, index: number): RunCue {
  return stepCue(steps[index], unit, best5kSec);
}

/**
 * What to announce as a run goes from one state to another, the most urgent first. `before` is null
 * at the start. Of several steps or splits passed at once, only the latest is told.
 */
export function cuesBetween(before: ActiveRun | null, after: ActiveRun): RunCue[] {
  const { index } = after.stepProgress;
  const newStep = after.steps.length > 0 && index !== before?.stepProgress.index;
  const newSplit = after.splits.count > (before?.splits.count ?? 0);
  return [
    ...(newStep ? [cueForStep(after, index)] : []),
    ...(newSplit ? [splitCue(after.splits, after.unit)] : []),
  ];
}

interface UpcomingCue {
  at: number;
  /** The step that begins. For the end of the last, it is the number of steps. */
  stepIndex: number;
  cue: RunCue;
}

/** The changes of step that the clock alone will bring: those up to the first step by distance. */
export function upcomingCues(run: ActiveRun, now: number): UpcomingCue[] {
  const { current, stepIndex, seconds } = runView(run, now);
  if (!current || isPaused(run)) return [];

  const ahead = [{ ...current.step, amount: current.left }, ...run.steps.slice(stepIndex + 1)];
  const upcoming: UpcomingCue[] = [];
  // Counted from the run's last whole second, so that the instants are the same whenever asked.
  let at = clockZero(run) + seconds * 1000;
  for (const [offset, { measure, amount }] of ahead.entries()) {
    if (measure !== 'seconds') break;
    at += amount * 1000;
    const next = stepIndex + offset + 1;
    upcoming.push({ at: Math.round(at), stepIndex: next, cue: cueForStep(run, next) });
  }
  return upcoming;
}
