import { RUN_KIND_LABELS } from '../../model/labels';
import type { RunTarget } from '../../model/targets';
import { STRIDES } from './runOfDistance';

/** What the quicker parts of an easy run are called. */
export function burstsName(fastM: number): string {
  return fastM > STRIDES.fastM ? 'surges' : 'strides';
}

export function runTitle({ kind, intervals, runWalk }: RunTarget): string {
  if (runWalk && runWalk.walkSec > 0) return 'Run and walk';
  return kind === 'easy' && intervals
    ? `Easy + ${burstsName(intervals.fastM)}`
    : RUN_KIND_LABELS[kind];
}
