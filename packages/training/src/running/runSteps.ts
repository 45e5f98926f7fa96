import type { RunTarget } from '../model/targets';
import type { DistanceUnit } from '../model/vocabulary';
import { MIN_RUN_MINUTES } from '../program';
import { METRES_PER_KM } from './geo';
import {
  easingMetres,
  easingSeconds,
  intervalSteps,
  runWalkSteps,
  steadySteps,
  type RunStep,
  type StepOutline,
} from './steps';

/** A fast repeat takes this share of the time that its distance takes at an easy pace. */
const FAST_PACE_RATIO = 0.75;
/** A step that goes by the clock is rounded to this. */
const TIMED_STEP_SEC = 5;

const byTime = (step: StepOutline): RunStep => ({ ...step, measure: 'seconds' });
const byDistance = (step: StepOutline): RunStep => ({ ...step, measure: 'metres' });

function secondsFor(metres: number, secPerKm: number): number {
  return Math.round(((metres / METRES_PER_KM) * secPerKm) / TIMED_STEP_SEC) * TIMED_STEP_SEC;
}

/** The step by the clock, for about as long as its distance would take. */
export function timedStep(step: RunStep, easySecPerKm: number): RunStep {
  if (step.measure === 'seconds') return step;
  const pace = step.effort === 'fast' ? easySecPerKm * FAST_PACE_RATIO : easySecPerKm;
  return byTime({ ...step, amount: secondsFor(step.amount, pace) });
}

/** Walking on either side makes a short run up to the least length of a session. */
function madeUpWithWalking(run: RunStep[], runMinutes: number): RunStep[] {
  const amount = ((MIN_RUN_MINUTES - runMinutes) * 60) / 2;
  return [
    byTime({ role: 'warmUp', effort: 'walk', amount }),
    ...run,
    byTime({ role: 'coolDown', effort: 'walk', amount }),
  ];
}

/** How long the running takes, where that is less than the least length of a session. */
function shortRunMinutes(
  { distanceKm = Infinity }: RunTarget,
  easySecPerKm: number,
): number | null {
  const minutes = Math.ceil((distanceKm * easySecPerKm) / 60);
  return minutes < MIN_RUN_MINUTES ? minutes : null;
}

/** The steps by the clock alone, for a treadmill or any run that senses no distance. */
export function timedRunSteps(target: RunTarget, easySecPerKm: number): RunStep[] {
  const { distanceKm = 0, intervals, runWalk } = target;
  const totalSec = 60 * (target.minutes ?? Math.ceil((distanceKm * easySecPerKm) / 60));
  if (runWalk) return runWalkSteps(totalSec, runWalk.jogSec, runWalk.walkSec).map(byTime);
  if (intervals) {
    const fastSec = secondsFor(intervals.fastM, easySecPerKm * FAST_PACE_RATIO);
    const recoverySec = secondsFor(intervals.recoveryM, easySecPerKm);
    return intervalSteps(totalSec, intervals.count, fastSec, recoverySec).map(byTime);
  }
  const short = shortRunMinutes(target, easySecPerKm);
  if (short) return madeUpWithWalking(steadySteps(short * 60, 0).map(byTime), short);
  return steadySteps(totalSec, easingSeconds(totalSec)).map(byTime);
}

/** The steps of a run with GPS. They add up to its target. */
export function runSteps(target: RunTarget, easySecPerKm: number, unit: DistanceUnit): RunStep[] {
  const { distanceKm, intervals, runWalk } = target;
  if (distanceKm === undefined || runWalk) return timedRunSteps(target, easySecPerKm);

  const totalM = Math.round(distanceKm * METRES_PER_KM);
  if (intervals) {
    const { count, fastM, recoveryM } = intervals;
    return intervalSteps(totalM, count, fastM, recoveryM).map(byDistance);
  }
  const short = shortRunMinutes(target, easySecPerKm);
  if (short) return madeUpWithWalking(steadySteps(totalM, 0).map(byDistance), short);
  return steadySteps(totalM, easingMetres(totalM, unit)).map(byDistance);
}
