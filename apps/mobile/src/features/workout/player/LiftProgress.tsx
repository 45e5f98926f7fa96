import { exerciseById, formatCount, type Trainee } from '@plimsoll/training';
import { memo } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { Badge, Icon, ListRow } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import { describeTarget } from '../../exercises/exerciseWords';
import type { ActiveLift } from '../activeWorkout';
import { setsLeft } from '../currentSet';

export function progressOf(lift: ActiveLift, { ownExercises, settings }: Trainee): string {
  const { exerciseId, target, sets, setCount } = lift;
  if (setCount === 0) return 'Skipped';
  if (sets.length > 0) return `${sets.length} of ${formatCount(setCount, 'set')} done`;
  const exercise = exerciseById(exerciseId, ownExercises);
  return describeTarget(exercise, { ...target, sets: setCount }, settings.weightUnit);
}

interface LiftProgressProps {
  lift: ActiveLift;
  isShown: boolean;
}

/** Memoised, since a set changes only one lift of the list. */
export const LiftProgress = memo(function LiftProgress({ lift, isShown }: LiftProgressProps) {
  const trainee = useTrainee();
  const isDone = lift.sets.length > 0 && setsLeft(lift) === 0;
  return (
    <ListRow
      title={exerciseById(lift.exerciseId, trainee.ownExercises).name}
      subtitle={progressOf(lift, trainee)}
      badge={isShown && <Badge label="Now" tone="accent" small />}
      leading={<ExerciseDemo exerciseId={lift.exerciseId} />}
      trailing={
        isDone ? (
          <Icon name="checkmark-circle" tone="progress" />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )
      }
    />
  );
});
