import { nextSession } from '../../calendar/planCalendar';
import { exerciseById } from '../../catalog';
import { stepDown } from '../../loads/steps';
import type { Exercise } from '../../model/exercise';
import type { Day } from '../../model/fields';
import type { PrescribedLift } from '../../model/prescription';
import type { LiftTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import { formatList, formatLoad } from '../../units/format';
import { situationOn, type Situation } from '../situation';
import { liftStance } from './liftStance';
import { nextStep, type LiftStep } from './liftStep';
import { amountOf } from './performance';

const USUAL_SETS = 3;
const USUAL_REPS = 8;
const MOST_REPS = 12;
const USUAL_SECONDS = 30;
const USUAL_REST_SEC = { barbell: 120, other: 90 };

/** A lift's target, with what the session's decision needs to know of it. */
export interface LiftOutcome extends Pick<LiftStep, 'reason' | 'change' | 'verdict'> {
  exercise: Exercise;
  target: LiftTarget;
  /** What a Conservative day took off: `−1 set`. */
  cuts: string[];
}

/** Carries one lift's sets over to another. Heavy, short sets suit only a barbell. */
export function schemeFor(
  { measure, resistance, compound }: Exercise,
  like?: LiftTarget,
): LiftTarget {
  const goesHeavy = resistance === 'barbell' && compound;
  const sets = like?.sets ?? USUAL_SETS;
  const restSec = goesHeavy
    ? Math.max(like?.restSec ?? 0, USUAL_REST_SEC.barbell)
    : Math.min(like?.restSec ?? Infinity, USUAL_REST_SEC.other);
  if (measure === 'seconds') {
    return { sets, reps: 0, seconds: like?.seconds ?? USUAL_SECONDS, restSec };
  }

  const reps = Math.min(like?.reps || USUAL_REPS, MOST_REPS);
  return { sets, reps: goesHeavy ? reps : Math.max(reps, USUAL_REPS), restSec };
}

export function liftOutcome(
  exercise: Exercise,
  scheme: LiftTarget,
  situation: Situation,
): LiftOutcome {
  const { loadKg, amount, keepLoad, ...step } = nextStep(exercise, amountOf(scheme), situation);
  const target: LiftTarget = {
    sets: scheme.sets,
    ...(exercise.measure === 'seconds' ? { reps: 0, seconds: amount } : { reps: amount }),
    ...(loadKg !== undefined && { loadKg }),
    restSec: scheme.restSec,
  };
  const outcome = { ...step, exercise, target, cuts: [] };
  return situation.stance.kind === 'conservative'
    ? eased(outcome, situation.trainee, keepLoad)
    : outcome;
}

function eased(
  outcome: LiftOutcome,
  { weights, settings }: Trainee,
  keepLoad = false,
): LiftOutcome {
  const { exercise, target: usual } = outcome;
  const target = { ...usual };
  const cuts: string[] = [];
  const told: string[] = [];

  if (usual.sets > 1) {
    target.sets -= 1;
    cuts.push('−1 set');
    told.push('one set fewer');
  }
  if (usual.loadKg !== undefined && !keepLoad) {
    target.loadKg = stepDown(exercise, usual.loadKg, weights);
    if (target.loadKg < usual.loadKg) {
      cuts.push('−10% load');
      told.push(`lighter than your usual ${formatLoad(usual.loadKg, settings.weightUnit)}`);
    }
  }
  if (cuts.length === 0) return outcome;

  const easing = `Today only: ${formatList(told)}.`;
  const loadExplained = target.loadKg !== usual.loadKg && !outcome.change;
  return {
    ...outcome,
    target,
    cuts,
    reason: loadExplained ? easing : `${outcome.reason} ${easing}`,
  };
}

/** The target for a lift that is added to a workout, or swapped in for one with the target `like`. */
export function prescribeLift(
  trainee: Trainee,
  exerciseId: string,
  day: Day,
  like?: LiftTarget,
): PrescribedLift {
  const exercise = exerciseById(exerciseId, trainee.ownExercises);
  const light = nextSession(trainee, day)?.planned.week === trainee.program.lightWeek;
  const today = situationOn(trainee, day, light);
  const situation = { ...today, stance: liftStance(today) };
  const { target, reason } = liftOutcome(exercise, schemeFor(exercise, like), situation);
  // `like` has had the day's cut in sets already.
  return { exerciseId, target: { ...target, sets: like?.sets ?? target.sets }, reason };
}
