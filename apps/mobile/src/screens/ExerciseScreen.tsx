import { exerciseById } from '@plimsoll/training';

import { useTrainee } from '../context/useRecords';
import { ExerciseActions } from '../features/exercises/ExerciseActions';
import { ExerciseHistory } from '../features/exercises/ExerciseHistory';
import { ExerciseRow } from '../features/exercises/ExerciseRow';
import { describeExercise } from '../features/exercises/exerciseWords';
import { LargeDemo } from '../features/exercises/LargeDemo';
import { SwapsForGood } from '../features/exercises/SwapsForGood';
import { Technique } from '../features/exercises/Technique';
import type { ScreenProps } from '../navigation/types';
import { IconButton, ListGroup, Screen, ScreenHeader, Stack, Text } from '../ui';

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>) {
  const { exerciseId } = route.params;
  const exercise = exerciseById(exerciseId, useTrainee().ownExercises);
  const hasGuidance = exercise.cues.length > 0;
  const toCatalog = (
    <IconButton
      icon="search"
      label="All exercises"
      onPress={() => navigation.navigate('Catalog', undefined, { pop: true })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Exercise" onBack={navigation.goBack} trailing={toCatalog} />}
    >
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {exercise.name}
        </Text>
        <Text tone="muted">{describeExercise(exercise)}</Text>
      </Stack>
      <SwapsForGood exerciseId={exerciseId} />
      {hasGuidance && <LargeDemo exerciseId={exerciseId} />}
      {hasGuidance && <Technique exercise={exercise} />}
      <ExerciseHistory exerciseId={exerciseId} />
      <ExerciseActions exercise={exercise} />
      {exercise.alternatives.length > 0 && (
        <ListGroup title="Alternatives">
          {exercise.alternatives.map((id) => (
            <ExerciseRow
              key={id}
              exercise={exerciseById(id)}
              onPress={() => navigation.push('Exercise', { exerciseId: id })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
