import type { ProfileAnswers } from '../../model/profile';
import type { RunTarget } from '../../model/targets';

type RunWalk = NonNullable<RunTarget['runWalk']>;

/** Less than this is too little to share between runs and grow by percentages. */
const LEAST_WEEKLY_KM_TO_BUILD_ON = 3;

export const STEADY_JOG: RunWalk = { jogSec: 1800, walkSec: 0 };

export const RUN_WALK_LADDER: readonly RunWalk[] = [
  { jogSec: 60, walkSec: 90 },
  { jogSec: 90, walkSec: 90 },
  { jogSec: 120, walkSec: 90 },
  { jogSec: 180, walkSec: 90 },
  { jogSec: 300, walkSec: 90 },
  { jogSec: 420, walkSec: 90 },
  { jogSec: 540, walkSec: 60 },
  STEADY_JOG,
];

export function isNewToRunning({ weeklyRunKm }: ProfileAnswers): boolean {
  return weeklyRunKm < LEAST_WEEKLY_KM_TO_BUILD_ON;
}

/** The next rung, with more jogging and less walking. A steady jog is the top, and stays. */
export function nextRunWalk(current: RunWalk): RunWalk {
  return RUN_WALK_LADDER.find(({ jogSec }) => jogSec > current.jogSec) ?? STEADY_JOG;
}
