import { timedStep, type RunStep, type StepEffort } from '@plimsoll/training';

import type { RunGuide } from '../activeRun';

const HEIGHTS: Record<StepEffort, number> = { walk: 0.3, gentle: 0.4, easy: 0.7, fast: 1 };

/** A step is drawn as wide as it is long, and as tall as it is hard. */
export function blockOf(step: RunStep, { easySecPerKm }: RunGuide) {
  return { seconds: timedStep(step, easySecPerKm).amount, height: HEIGHTS[step.effort] };
}
