import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import { downToTenth, legLimitations, MIN_RUN_MINUTES, runOfDistance } from '../../program';
import { roundTo } from '../../units/numbers';
import { paceOf } from './pastRuns';

const SHORTEST_KM = 0.5;

/** The same run at another distance, rounded down so that it never passes a limit. */
export function atDistance({ kind, intervals }: RunTarget, km: number, trainee: Trainee) {
  const distanceKm = Math.max(downToTenth(km), SHORTEST_KM);
  return runOfDistance(kind, distanceKm, paceOf(trainee), intervals?.fastM);
}

/** Scales a run's distance, or its minutes where it has no distance. */
export function scaled(target: RunTarget, share: number, trainee: Trainee): RunTarget {
  const { distanceKm, minutes = MIN_RUN_MINUTES } = target;
  return distanceKm === undefined
    ? { ...target, minutes: Math.max(Math.round(minutes * share), MIN_RUN_MINUTES) }
    : atDistance(target, roundTo(distanceKm * share, 1), trainee);
}

export function madeEasy({ intervals, ...target }: RunTarget): RunTarget {
  return { ...target, kind: 'easy' };
}

/** A hip, knee or ankle limitation that is newer than the program takes out its fast repeats. */
export function withinLimitations(target: RunTarget, { profile }: Trainee): RunTarget {
  return target.intervals && legLimitations(profile).length > 0 ? madeEasy(target) : target;
}

export function asksMore(a: RunTarget, b: RunTarget): boolean {
  const demandOf = ({ distanceKm, runWalk }: RunTarget) => distanceKm ?? runWalk?.jogSec ?? 0;
  return demandOf(a) > demandOf(b);
}
