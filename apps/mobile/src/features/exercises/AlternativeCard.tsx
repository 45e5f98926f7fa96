import { exerciseById, type PrescribedLift } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { ChoiceCard } from '../../ui';
import { ExerciseDemo } from './ExerciseDemo';
import { describeTarget } from './exerciseWords';

export const ALTERNATIVE_DEMO_SIZE = 52;

interface AlternativeCardProps {
  lift: PrescribedLift;
  closest: boolean;
  selected: boolean;
  onPress: () => void;
}

/** An exercise on offer in place of another. The chosen one shows how it moves. */
export function AlternativeCard({ lift, closest, selected, onPress }: AlternativeCardProps) {
  const { ownExercises, settings } = useTrainee();
  const exercise = exerciseById(lift.exerciseId, ownExercises);
  return (
    <ChoiceCard
      title={exercise.name}
      subtitle={describeTarget(exercise, lift.target, settings.weightUnit)}
      tag={closest ? 'Closest' : undefined}
      leading={
        <ExerciseDemo exerciseId={exercise.id} size={ALTERNATIVE_DEMO_SIZE} animated={selected} />
      }
      selected={selected}
      onPress={onPress}
      style={alternativeStyles.card}
    />
  );
}

export const alternativeStyles = StyleSheet.create({
  card: { paddingLeft: spacing.sm, paddingRight: spacing.md, paddingVertical: spacing.sm },
});
