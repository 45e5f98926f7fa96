import {
  exerciseById,
  formatCount,
  MAX_LIFTS,
  type Exercise,
  type WeightUnit,
} from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { sizes } from '../../../theme/tokens';
import { Badge, Icon, IconTile, ListGroup, ListRow } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import { describeTarget } from '../../exercises/exerciseWords';
import type { ActiveLift } from '../activeWorkout';
import { setsLeft } from '../currentSet';
import { usePlayer } from './PlayerContext';

function statusOf(lift: ActiveLift, exercise: Exercise, unit: WeightUnit): string {
  if (lift.setCount === 0) return 'Skipped';
  if (lift.sets.length > 0)
    return `${lift.sets.length} of ${formatCount(lift.setCount, 'set')} done`;
  return describeTarget(exercise, { ...lift.target, sets: lift.setCount }, unit);
}

interface LiftListProps {
  onAdd: () => void;
  /** A tap on the lift that is already on show. */
  onShownAgain: () => void;
}

/** The whole workout, to be done in any order. */
export function LiftList({ onAdd, onShownAgain }: LiftListProps) {
  const { workout, send } = usePlayer();
  const { ownExercises, settings } = useTrainee();
  return (
    <ListGroup title="This workout">
      {workout.lifts.map((lift, liftIndex) => {
        const exercise = exerciseById(lift.exerciseId, ownExercises);
        const isDone = lift.sets.length > 0 && setsLeft(lift) === 0;
        const isShown = liftIndex === workout.liftIndex;
        const status = statusOf(lift, exercise, settings.weightUnit);
        return (
          <ListRow
            key={liftIndex}
            aria-label={`Go to ${exercise.name}`}
            accessibilityHint={status}
            title={exercise.name}
            subtitle={status}
            badge={isShown && <Badge label="Now" tone="accent" small />}
            leading={<ExerciseDemo exerciseId={exercise.id} />}
            trailing={isDone ? <Icon name="checkmark-circle" tone="progress" /> : undefined}
            onPress={isShown ? onShownAgain : () => send({ type: 'showLift', liftIndex })}
          />
        );
      })}
      {workout.lifts.length < MAX_LIFTS && (
        <ListRow
          title="Add exercise"
          leading={<IconTile icon="add" size={sizes.target} />}
          tone="accent"
          trailing={null}
          onPress={onAdd}
        />
      )}
    </ListGroup>
  );
}
