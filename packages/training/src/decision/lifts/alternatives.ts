import { CATALOG, exerciseById } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import type { Day } from '../../model/fields';
import type { Trainee } from '../../model/trainee';
import type { Stress } from '../../model/vocabulary';
import { isDoable, situationOn } from '../situation';

export function listedAlternatives({ alternatives }: Exercise): Exercise[] {
  return alternatives.map((id) => exerciseById(id));
}

/** The listed alternatives, then whatever else trains the same pattern and muscles. */
export function allAlternatives(exercise: Exercise): Exercise[] {
  const { id, pattern, muscles } = exercise;
  const similar = CATALOG.filter(
    (other) =>
      other.id !== id &&
      other.pattern === pattern &&
      (muscles.length === 0 || other.muscles.some((muscle) => muscles.includes(muscle))),
  );
  return [...new Set([...listedAlternatives(exercise), ...similar])];
}

interface SwapContext {
  day: Day;
  /** What hurts now. The day's check-in and the profile's limitations always count. */
  avoid?: readonly Stress[];
  /** The ids of the workout's exercises. */
  inSession?: readonly string[];
}

/** What the trainee could do in place of an exercise, closest first. */
export function alternativesFor(
  trainee: Trainee,
  exerciseId: string,
  { day, avoid = [], inSession = [] }: SwapContext,
): Exercise[] {
  const today = situationOn(trainee, day);
  const situation = { ...today, avoid: [...today.avoid, ...avoid] };
  return allAlternatives(exerciseById(exerciseId, trainee.ownExercises)).filter(
    (exercise) => isDoable(exercise, situation) && !inSession.includes(exercise.id),
  );
}
