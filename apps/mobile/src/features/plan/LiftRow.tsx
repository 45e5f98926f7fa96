import {
  exerciseById,
  formatNumber,
  formatScheme,
  fromKg,
  type PrescribedLift,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { Icon, Quantity, Row, Text, Touchable } from '../../ui';
import { describeTarget } from '../exercises/exerciseWords';

interface LiftRowProps {
  lift: PrescribedLift;
  onSwap?: (lift: PrescribedLift) => void;
}

/** A lift's target and the reason for it. A tap shows how the lift is done. */
export function LiftRow({ lift, onSwap }: LiftRowProps) {
  const { ownExercises, settings } = useTrainee();
  const navigation = useNavigation();
  const { exerciseId, target, reason } = lift;
  const exercise = exerciseById(exerciseId, ownExercises);
  const unit = settings.weightUnit;

  return (
    <Row gap="none">
      <Touchable
        aria-label={`${exercise.name}, ${describeTarget(exercise, target, unit)}`}
        accessibilityHint={reason}
        onPress={() => navigation.navigate('Exercise', { exerciseId })}
        style={styles.lift}
      >
        <Row gap="md" align="baseline">
          <Text weight="semibold" grow>
            {exercise.name}
          </Text>
          <Text variant="caption" tone={target.loadKg ? 'muted' : 'text'} tabular>
            {formatScheme(exercise, target)}
          </Text>
          {target.loadKg ? (
            <Quantity
              size="body"
              value={formatNumber(fromKg(target.loadKg, unit), 2)}
              unit={unit}
            />
          ) : null}
        </Row>
        <Text variant="caption" weight="regular" tone="muted">
          {reason}
        </Text>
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
  lift: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  swap: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
