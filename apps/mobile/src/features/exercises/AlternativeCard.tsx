import { exerciseById, type PrescribedLift } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { ChoiceCard, Touchable } from '../../ui';
import { ExerciseDemo } from './ExerciseDemo';
import { describeTarget } from './exerciseWords';

export const ALTERNATIVE_DEMO_SIZE = 52;

interface AlternativeCardProps {
  lift: PrescribedLift;
  closest: boolean;
  selected: boolean;
  onPress: () => void;
}

/** An exercise on offer. Its demo opens its page, so its sheet must hide while out of focus. */
export function AlternativeCard({ lift, closest, selected, onPress }: AlternativeCardProps) {
  const { ownExercises, settings } = useTrainee();
  const exercise = exerciseById(lift.exerciseId, ownExercises);
  const navigation = useNavigation();
  const showPage = () => navigation.navigate('Exercise', { exerciseId: exercise.id });
  return (
    <ChoiceCard
      aria-label={exercise.name}
      // A screen reader takes the card as one, and cannot reach the picture.
      accessibilityActions={[{ name: 'about', label: 'About this exercise' }]}
      onAccessibilityAction={showPage}
      title={exercise.name}
      subtitle={describeTarget(exercise, lift.target, settings.weightUnit)}
      tag={closest ? 'Closest' : undefined}
      leading={
        <Touchable aria-label={`About ${exercise.name}`} onPress={showPage}>
          <ExerciseDemo exerciseId={exercise.id} size={ALTERNATIVE_DEMO_SIZE} animated={selected} />
        </Touchable>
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
