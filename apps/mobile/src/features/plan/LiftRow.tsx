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
import { Icon, Quantity, Row, Stack, Text, Touchable, useLargeText } from '../../ui';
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
  const largeText = useLargeText();
  const load = target.loadKg ? (
    <Quantity size="h3" value={formatNumber(fromKg(target.loadKg, unit), 2)} unit={unit} />
  ) : null;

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
          <Text variant="caption" tone="muted">
            {formatScheme(exercise, target)}
            {swappedFrom && ` · for ${liftName(exerciseById(swappedFrom))}`}
            {change && (
              <>
                {' · '}
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={change.startsWith('+') ? 'progress' : 'text'}
                >
                  {change}
                </Text>
              </>
            )}
          </Text>
          {largeText && load}
        </Stack>
        {!largeText && load}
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
  swap: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.md },
});
