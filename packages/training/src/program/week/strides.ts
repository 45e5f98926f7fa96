import type { ProfileAnswers } from '../../model/profile';
import { keyRunWeekdays, type RunDay } from './layout';
import { legLimitations } from './runKinds';
import { dayAfter } from './weekdays';

/**
 * A week with no intervals gets strides in one easy run, if the legs are sound. Where there is a
 * choice, it is not the day before or after the long run.
 */
export function withStrides(runs: RunDay[], answers: ProfileAnswers): RunDay[] {
  const hasIntervals = runs.some(({ kind }) => kind === 'interval');
  if (hasIntervals || legLimitations(answers).length > 0) return runs;

  const easy = runs.filter(({ kind }) => kind === 'easy');
  const isBesideKeyRun = ({ weekday }: RunDay) =>
    keyRunWeekdays(runs).some((key) => dayAfter(key) === weekday || dayAfter(weekday) === key);
  const chosen = easy.find((run) => !isBesideKeyRun(run)) ?? easy[0];
  return runs.map((run) => (run === chosen ? { ...run, strides: true } : run));
}
