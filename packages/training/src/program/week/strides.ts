import type { ProfileAnswers } from '../../model/profile';
import type { RunDay } from './layout';
import { legLimitations } from './runKinds';

/** A week with no intervals gets strides in its first easy run, if the legs are sound. */
export function withStrides(runs: RunDay[], answers: ProfileAnswers): RunDay[] {
  const hasIntervals = runs.some(({ kind }) => kind === 'interval');
  if (hasIntervals || legLimitations(answers).length > 0) return runs;

  const firstEasy = runs.find(({ kind }) => kind === 'easy');
  return runs.map((run) => (run === firstEasy ? { ...run, strides: true } : run));
}
