import type { Day } from '../../model/fields';
import type { PlannedRef } from '../../model/prescription';
import type { RunLog } from '../../model/runLog';
import type { Session } from '../../model/session';
import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import { easyPaceSecPerKm } from '../../program';
import { remembered } from '../../units/lists';
import { roundTo, sum } from '../../units/numbers';
import { isNormal } from '../verdict';

const SHARE_THAT_HITS_A_TARGET = 0.95;
const RUNS_THAT_SET_THE_PACE = 5;
/** Anything outside this is a slip in the typed time or distance. */
const PLAUSIBLE_SEC_PER_KM = { fastest: 180, slowest: 900 };

export interface PastRun extends RunLog {
  day: Day;
  durationSec: number;
  planned: PlannedRef;
  target: RunTarget;
}

/** The planned runs that targets build on, latest first. */
export const normalRuns = remembered((sessions: readonly Session[]): readonly PastRun[] =>
  sessions
    .flatMap((session) => {
      if (session.type !== 'run' || !isNormal(session)) return [];
      const { day, durationSec, planned, run } = session;
      return planned && run.target ? { ...run, target: run.target, day, durationSec, planned } : [];
    })
    .reverse(),
);

export function hitTarget({ target, distanceKm, durationSec }: PastRun): boolean {
  const share = target.distanceKm
    ? distanceKm / target.distanceKm
    : durationSec / 60 / (target.minutes ?? 1);
  return roundTo(share, 6) >= SHARE_THAT_HITS_A_TARGET;
}

const recentEasyPace = remembered((sessions: readonly Session[]) => {
  const paces = normalRuns(sessions)
    .filter(({ kind, target }) => kind !== 'interval' && !target.runWalk?.walkSec)
    .map(({ durationSec, distanceKm }) => durationSec / distanceKm)
    .filter((pace) => pace >= PLAUSIBLE_SEC_PER_KM.fastest && pace <= PLAUSIBLE_SEC_PER_KM.slowest)
    .slice(0, RUNS_THAT_SET_THE_PACE);
  return paces.length > 0 ? sum(paces) / paces.length : undefined;
});

/** Seconds a kilometre: as the trainee really runs, or until they have, as their profile suggests. */
export function paceOf({ sessions, profile }: Trainee): number {
  return recentEasyPace(sessions) ?? easyPaceSecPerKm(profile);
}

export function kmIn(minutes: number, trainee: Trainee): number {
  return (minutes * 60) / paceOf(trainee);
}
