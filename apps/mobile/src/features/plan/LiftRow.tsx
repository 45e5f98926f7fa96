import {
  exerciseById,
  formatNumber,
  formatScheme,
  fromKg,
  liftName,
  type PrescribedLift,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { Badge, Icon, Quantity, Row, Stack, Text, Touchable } from '../../ui';
import { ExerciseDemo } from '../exercises/ExerciseDemo';
import { describeTarget } from '../exercises/exerciseWords';

export const LIFT_PICTURE_SIZE = 40;

interface LiftRowProps {
  lift: PrescribedLift;
  onSwap?: (lift: PrescribedLift) => void;
}

/** A lift and its target. A tap shows how the lift is done. */
export function LiftRow({ lift, onSwap }: LiftRowProps) {
  const { ownExercises, settings } = useTrainee();
  const navigation = useNavigation();
  const { exerciseId, swappedFrom, target, change } = lift;
  const exercise = exerciseById(exerciseId, ownExercises);
  const unit = settings.weightUnit;
  const scheme = formatScheme(exercise, target);

  return (
    <Row gap="none">
      <Touchable
        aria-label={`${exercise.name}, ${describeTarget(exercise, target, unit)}`}
        onPress={() => navigation.navigate('Exercise', { exerciseId })}
        style={styles.lift}
      >
        <ExerciseDemo exerciseId={exerciseId} size={LIFT_PICTURE_SIZE} />
        <Stack gap="none" grow>
          <Text weight="semibold">{exercise.name}</Text>
          <Row wrap gap="none" style={styles.scheme}>
            <Text variant="caption" tone="muted">
              {swappedFrom ? `${scheme} · for ${liftName(exerciseById(swappedFrom))}` : scheme}
            </Text>
            {change ? (
              <Badge small label={change} tone={change.startsWith('+') ? 'progress' : 'hold'} />
            ) : null}
          </Row>
        </Stack>
        {target.loadKg ? (
          <Quantity size="h3" value={formatNumber(fromKg(target.loadKg, unit), 2)} unit={unit} />
        ) : null}
      </Touchable>
      {onSwap && (
        <Touchable
          aria-label={`Swap ${exercise.name}`}
          onPress={() => onSwap(lift)}
          style={styles.swap}
        >
          <Icon name="swap-horizontal" size={18} tone="muted" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  lift: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scheme: { columnGap: spacing.sm },
  swap: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
