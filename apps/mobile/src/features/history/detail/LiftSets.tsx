import { exerciseById, isAssisted, workingSets, type LiftLog } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { sizes, spacing } from '../../../theme/tokens';
import { ListGroup, ListRow, Row, Stack, Text } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import { describeSets, describeTarget } from '../../exercises/exerciseWords';
import { setNumbers } from '../sessionWords';

/** One exercise of a saved workout, set by set. Its name opens its chart. */
export function LiftSets({ lift }: { lift: LiftLog }) {
  const navigation = useNavigation();
  const { ownExercises, settings } = useTrainee();
  const { exerciseId, swappedFrom, target, sets, note } = lift;
  const exercise = exerciseById(exerciseId, ownExercises);
  const numbers = setNumbers(sets);
  const about = [
    target && `Target ${describeTarget(exercise, target, settings.weightUnit)}`,
    swappedFrom && `In place of ${exerciseById(swappedFrom, ownExercises).name}`,
  ];
  const hasChart = workingSets(lift).length > 0 && !isAssisted(exerciseId);
  const openChart = () => navigation.navigate('LiftRecord', { exerciseId });

  return (
    <ListGroup>
      <ListRow
        title={exercise.name}
        subtitle={about.filter(Boolean).join('\n') || undefined}
        value={sets.length === 0 ? 'Skipped' : undefined}
        leading={<ExerciseDemo exerciseId={exerciseId} />}
        onPress={hasChart ? openChart : undefined}
      />
      {(sets.length > 0 || note) && (
        <Stack gap="sm" style={styles.sets}>
          {sets.map((set, index) => (
            <Row key={index} accessible gap="md">
              <Text
                aria-label={set.warmup ? 'Warm-up' : `Set ${numbers[index]}`}
                variant="caption"
                tone="muted"
                align="center"
                style={styles.number}
              >
                {numbers[index]}
              </Text>
              <Text weight="medium" tone={set.warmup ? 'muted' : 'text'} tabular grow>
                {describeSets([set], settings.weightUnit)}
              </Text>
              {set.rpe !== undefined && (
                <Text variant="caption" tone="muted" tabular>{`RPE ${set.rpe}`}</Text>
              )}
            </Row>
          ))}
          {note ? <Text tone="muted">{note}</Text> : null}
        </Stack>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sets: { paddingVertical: spacing.md },
  number: { width: sizes.target },
});
