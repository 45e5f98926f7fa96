import { exerciseById, MAX_LIFTS } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { sizes } from '../../../theme/tokens';
import { IconTile, ListGroup, ListRow, Touchable } from '../../../ui';
import { LiftProgress, progressOf } from './LiftProgress';
import { usePlayer } from './PlayerContext';

interface LiftListProps {
  onAdd: () => void;
  /** A tap on the lift that is already on show. */
  onShownAgain: () => void;
}

/** The whole workout, to be done in any order. */
export function LiftList({ onAdd, onShownAgain }: LiftListProps) {
  const { workout, send } = usePlayer();
  const trainee = useTrainee();
  return (
    <ListGroup title="This workout">
      {workout.lifts.map((lift, liftIndex) => {
        const isShown = liftIndex === workout.liftIndex;
        return (
          <Touchable
            key={liftIndex}
            aria-label={`Go to ${exerciseById(lift.exerciseId, trainee.ownExercises).name}`}
            accessibilityHint={progressOf(lift, trainee)}
            onPress={isShown ? onShownAgain : () => send({ type: 'showLift', liftIndex })}
          >
            <LiftProgress lift={lift} isShown={isShown} />
          </Touchable>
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
