import { RUN_KIND_LABELS } from '../../model/labels';
import type { RunTarget } from '../../model/targets';

export function runTitle({ kind, intervals, runWalk }: RunTarget): string {
  if (runWalk && runWalk.walkSec > 0) return 'Run and walk';
  return kind === 'easy' && intervals ? 'Easy run with strides' : RUN_KIND_LABELS[kind];
}
