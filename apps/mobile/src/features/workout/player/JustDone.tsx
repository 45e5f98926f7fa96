import { exerciseById } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { radii, spacing } from '../../../theme/tokens';
import { Button, Icon, Row, surfaces, Text } from '../../../ui';
import { setsLeft } from '../currentSet';
import { usePlayer } from './PlayerContext';

/** A lift's last set moves the player on. This keeps that lift within reach during the rest. */
export function JustDone() {
  const { workout, send } = usePlayer();
  const { ownExercises } = useTrainee();
  const { restEndsAt, restAfter: liftIndex = workout.liftIndex } = workout;
  const lift = workout.lifts[liftIndex];
  if (!lift || lift.hurt || setsLeft(lift) > 0) return null;
  if (restEndsAt === null || liftIndex === workout.liftIndex) return null;

  const done = lift.sets.length;
  const button = { variant: 'ghost', tone: 'progress', compact: true } as const;
  return (
    <Row gap="none" style={[styles.bar, surfaces.tinted('progress')]}>
      <Row grow>
        <Icon name="checkmark-circle" tone="progress" />
        <Text variant="caption" weight="semibold" numberOfLines={2} grow>
          {`${exerciseById(lift.exerciseId, ownExercises).name} done`}
        </Text>
      </Row>
      <Button
        {...button}
        label="One more"
        onPress={() => send({ type: 'planSets', liftIndex, count: done + 1 })}
      />
      <Button
        {...button}
        label="Undo"
        onPress={() => send({ type: 'undoSet', liftIndex, setIndex: done - 1 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.sm, paddingLeft: spacing.md, borderRadius: radii.lg },
});
