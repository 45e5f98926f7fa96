import {
  clamp,
  isLoaded,
  loadableWeights,
  loadAfterFirstSet,
  roundTo,
  type Exercise,
  type LiftTarget,
  type Pattern,
  type RunTarget,
  type SetLog,
  type WeightsOwned,
} from '@plimsoll/training';

/** What a virtual trainee can do, as opposed to what the rules believe. */
export interface Body {
  /** Their one-rep max in the squat, from which every other lift follows. */
  squatKg: number;
  /** The share by which training can raise it. */
  potential: number;
  easySecPerKm: number;
}

const SHARE_OF_SQUAT: Record<Pattern, number> = {
  squat: 1,
  hinge: 1,
  push: 0.72,
  pull: 0.66,
  carry: 0.9,
  core: 1,
};
const SHARE_BY_LIFT: Record<string, number> = {
  deadlift: 1.2,
  'overhead-press': 0.48,
  'bulgarian-split-squat': 0.6,
  'lateral-raise': 0.55,
};
const SHARE_IN_ONE_HAND = 0.38;
const SHARE_FOR_AN_ACCESSORY = 0.55;
const WEEKS_FOR_MOST_GAINS = 16;
const SECONDS_WORTH_A_REP = 5;
const REPS_LOST_EACH_SET = 0.4;

/** Strength comes quickly at first, then ever more slowly. */
export function afterTraining(body: Body, weeks: number): Body {
  const gain = body.potential * (1 - Math.exp(-weeks / WEEKS_FOR_MOST_GAINS));
  return { ...body, squatKg: body.squatKg * (1 + gain), easySecPerKm: body.easySecPerKm - weeks };
}

function maxKg({ squatKg }: Body, { id, pattern, resistance, compound }: Exercise): number {
  const inOneHand = resistance === 'dumbbell' || resistance === 'kettlebell';
  const share = SHARE_BY_LIFT[id] ?? SHARE_OF_SQUAT[pattern];
  return (
    squatKg * share * (inOneHand ? SHARE_IN_ONE_HAND : 1) * (compound ? 1 : SHARE_FOR_AN_ACCESSORY)
  );
}

function repsPossible(body: Body, exercise: Exercise, loadKg: number): number {
  if (!isLoaded(exercise)) {
    return (exercise.harder || !exercise.compound ? 15 : 9) + body.squatKg / 30;
  }
  return 30 * (maxKg(body, exercise) / loadKg - 1);
}

/** Where the rules name no load, a lifter picks one that feels safe. */
function guessedLoad(body: Body, exercise: Exercise, weights: WeightsOwned): number {
  const safeKg = 0.76 * maxKg(body, exercise);
  return loadableWeights(exercise, weights).findLast((kg) => kg <= safeKg) ?? safeKg;
}

export function liftSets(
  body: Body,
  exercise: Exercise,
  target: LiftTarget,
  weights: WeightsOwned,
): SetLog[] {
  const asked = target.seconds ? target.seconds / SECONDS_WORTH_A_REP : target.reps;
  const lift = (loadKg: number, index: number): SetLog => {
    const possible = repsPossible(body, exercise, loadKg) - index * REPS_LOST_EACH_SET;
    const done = clamp(Math.floor(possible), 0, asked);
    const rpe = clamp(Math.round(10 - (possible - done)), 6, 10);
    return target.seconds
      ? { reps: 0, seconds: Math.round(done * SECONDS_WORTH_A_REP), loadKg, rpe }
      : { reps: done, loadKg, rpe };
  };

  const first = lift(target.loadKg ?? guessedLoad(body, exercise, weights), 0);
  const loadKg = target.loadKg ?? loadAfterFirstSet(exercise, first, weights) ?? first.loadKg;
  return [first, ...Array.from({ length: target.sets - 1 }, (_, index) => lift(loadKg, index + 1))];
}

const WALKING_SEC_PER_KM = 660;
const RUN_EFFORT = {
  easy: { rpe: 4, pace: 1 },
  long: { rpe: 5, pace: 1.03 },
  interval: { rpe: 7, pace: 0.92 },
};

export function runResult(body: Body, { kind, distanceKm, minutes = 0, runWalk }: RunTarget) {
  const { rpe, pace } = RUN_EFFORT[kind];
  const jogged = runWalk ? runWalk.jogSec / (runWalk.jogSec + runWalk.walkSec) : 1;
  const secPerKm = jogged * body.easySecPerKm * pace + (1 - jogged) * WALKING_SEC_PER_KM;
  const km = distanceKm ?? (minutes * 60) / secPerKm;
  return { distanceKm: roundTo(km, 2), durationSec: Math.round(km * secPerKm), rpe };
}
