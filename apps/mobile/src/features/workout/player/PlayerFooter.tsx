import { isPaused, liftName } from '@plimsoll/training';

import { useClock } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { Button, Row, Text, useLargeText } from '../../../ui';
import { currentSet, totalSetsDone } from '../currentSet';
import { wouldBeDoubleTap } from '../doubleTap';
import { RpeBar } from '../sets/RpeBar';
import { usePlayer } from './PlayerContext';

interface PlayerFooterProps {
  onRate: (rpe: number) => void;
  onAdd: () => void;
  onFinish: () => void;
}

/** The one thing to do next. */
export function PlayerFooter({ onRate, onAdd, onFinish }: PlayerFooterProps) {
  const { workout, send } = usePlayer();
  const settling = useClock((now) => wouldBeDoubleTap(workout, now));
  const current = currentSet(workout, useTrainee());
  const largeText = useLargeText();

  if (isPaused(workout)) {
    return <Button label="Resume" icon="play" onPress={() => send({ type: 'resume' })} />;
  }
  if (!current && totalSetsDone(workout) === 0) {
    return <Button label="Add exercise" icon="add" onPress={onAdd} />;
  }
  if (!current) {
    return (
      <Row>
        {!workout.planned && (
          <Button
            label="Next exercise"
            icon="add"
            variant="secondary"
            grow
            disabled={settling}
            onPress={onAdd}
          />
        )}
        <Button label="Finish workout" grow disabled={settling} onPress={onFinish} />
      </Row>
    );
  }

  const { liftIndex, exercise, number } = current;
  if (liftIndex !== workout.liftIndex) {
    return (
      <Button
        label={`On to ${liftName(exercise)}`}
        onPress={() => send({ type: 'showLift', liftIndex })}
      />
    );
  }
  return (
    <>
      <Row justify="space-between">
        <Text
          variant="caption"
          weight="semibold"
        >{`Log set ${number}: how hard${largeText ? '' : ' was it'}?`}</Text>
        <Text variant="caption" tone="muted">
          {exercise.measure === 'reps' && !largeText ? 'RPE · reps left' : 'RPE'}
        </Text>
      </Row>
      <RpeBar
        key={`${liftIndex}/${number}`}
        label={`Log set ${number} at RPE`}
        measure={exercise.measure}
        disabled={settling}
        onPick={onRate}
      />
    </>
  );
}
