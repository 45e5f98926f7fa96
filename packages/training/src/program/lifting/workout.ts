import type { Exercise } from '../../model/exercise';
import type { LiftTarget } from '../../model/targets';
import type { Pattern } from '../../model/vocabulary';
import { sum } from '../../units/numbers';
import type { Phase } from '../phases';
import type { LiftDay } from '../week/layout';
import type { Dose } from './doses';

export const MAIN_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'push', 'pull'];

/** One set is seldom worth setting a lift up for. */
export const FEWEST_SETS = 2;

export interface Lift {
  exercise: Exercise;
  dose: Dose;
  /** 0 until the lift has been given a place in its workout. */
  sets: number;
}

/** A lifting day while its sets are being handed out. */
export interface Workout extends LiftDay {
  /** The template's lifts, most important first. */
  planned: Lift[];
  /** Every other lift that suits the day, for when the template leaves it short. */
  spare: Lift[];
}

export function liftsIn({ planned, spare }: Workout): Lift[] {
  return [...planned, ...spare].filter(({ sets }) => sets > 0);
}

export function ofPattern(pattern: Pattern, lifts: readonly Lift[]): Lift[] {
  return lifts.filter(({ exercise }) => exercise.pattern === pattern);
}

export function setsOf(pattern: Pattern, lifts: readonly Lift[]): number {
  return sum(ofPattern(pattern, lifts).map(({ sets }) => sets));
}

export function targetOf({ exercise, dose, sets }: Lift, phase: Phase): LiftTarget {
  const { work, restSec } = dose;
  return exercise.measure === 'seconds'
    ? { sets, reps: 0, seconds: work[phase], restSec }
    : { sets, reps: work[phase], restSec };
}
