import {
  activeSeconds,
  formatClock,
  stepStatus,
  STRESS_LABELS,
  sum,
  timedStep,
  type BodyArea,
  type RunStep,
} from '@plimsoll/training';

import { hurting } from '../../session/openSession';
import type { ActiveRun } from '../activeRun';
import { stepProgressAt } from '../runView';

/** Ends the current step here. `revise` is given what was left of it, and the steps after it. */
function withStepsLeft(
  run: ActiveRun,
  now: number,
  revise: (left: RunStep[]) => RunStep[],
): ActiveRun {
  const progress = stepProgressAt(run, now);
  const current = stepStatus(progress, run.steps);
  if (!current) return run;

  const { index, latest } = progress;
  const { step, left } = current;
  const done = [...run.steps.slice(0, index), { ...step, amount: step.amount - left }];
  const ahead = revise([{ ...step, amount: Math.ceil(left) }, ...run.steps.slice(index + 1)]);
  return {
    ...run,
    steps: [...done, ...ahead],
    stepProgress: { index: done.length, stepStart: latest, latest },
  };
}

export function withStepSkipped(run: ActiveRun, now: number): ActiveRun {
  return withStepsLeft(run, now, (left) => left.slice(1));
}

/** What was measured so far is kept, and the steps that are left go by time. */
export function withoutGps(run: ActiveRun, now: number): ActiveRun {
  const byTime = (left: RunStep[]) => left.map((step) => timedStep(step, run.easySecPerKm));
  return { ...withStepsLeft(run, now, byTime), usesGps: false };
}

export type PainResponse = 'walk' | 'jog' | 'stop';

/** Each pain goes in the run's notes once, and later targets do not build on this run. */
export function withPain(
  run: ActiveRun,
  area: BodyArea,
  response: PainResponse,
  now: number,
): ActiveRun {
  const note = `${STRESS_LABELS[area]} hurt at ${formatClock(activeSeconds(run, now))}.`;
  const notes = run.notes ? `${run.notes} ${note}` : note;
  const noted: ActiveRun = {
    ...hurting(run, area),
    notes: run.hurts.includes(area) ? run.notes : notes,
    planned: run.planned && { ...run.planned, cut: true },
  };
  if (response === 'stop') return noted;

  return withStepsLeft(noted, now, (left) => {
    const amount = sum(left.map((step) => timedStep(step, run.easySecPerKm).amount));
    const effort = response === 'walk' ? 'walk' : 'gentle';
    return [{ role: response, effort, measure: 'seconds', amount }];
  });
}
