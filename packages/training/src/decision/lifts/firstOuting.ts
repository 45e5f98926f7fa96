import { isLoaded } from '../../loads/loadable';
import { beginnerLoad, loadAfterFirstSet, MAX_STARTING_REPS } from '../../loads/startingLoad';
import type { Exercise } from '../../model/exercise';
import type { LiftPreference } from '../../model/liftPreference';
import { mayHaveOlderHistory, type Trainee } from '../../model/trainee';
import { formatLoad } from '../../units/format';
import type { LiftStep } from './liftStep';

function startingAmount({ measure }: Exercise, planned: number): number {
  return measure === 'reps' ? Math.min(planned, MAX_STARTING_REPS) : planned;
}

export function firstOuting(exercise: Exercise, planned: number, trainee: Trainee): LiftStep {
  const { profile, weights } = trainee;
  const opening = mayHaveOlderHistory(trainee) ? 'Not trained in recent months' : 'First time';
  if (!isLoaded(exercise)) {
    return {
      loadKg: 0,
      amount: planned,
      reason: `${opening}: what you do today sets the next target.`,
    };
  }
  if (profile.experience === 'beginner') {
    const start = exercise.resistance === 'barbell' ? 'with the empty bar' : 'light';
    return {
      loadKg: beginnerLoad(exercise, weights),
      amount: planned,
      reason: `${opening}: start ${start} and learn the movement. Next time follows what you lift.`,
    };
  }
  return {
    amount: startingAmount(exercise, planned),
    reason: `${opening}: your first set finds the load for the rest.`,
  };
}

export function fromRecentBest(
  exercise: Exercise,
  planned: number,
  best: NonNullable<LiftPreference['recentBest']>,
  { weights, settings }: Trainee,
): LiftStep {
  const load = formatLoad(best.loadKg, settings.weightUnit);
  return {
    loadKg: loadAfterFirstSet(exercise, best, weights),
    amount: startingAmount(exercise, planned),
    reason:
      exercise.measure === 'reps'
        ? `Starts at 75% of the max that your ${load} × ${best.reps} points to.`
        : `Starts from your recent best of ${load}.`,
  };
}
