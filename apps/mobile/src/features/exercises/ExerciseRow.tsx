import type { Exercise } from '@plimsoll/training';

import { ListRow } from '../../ui';
import { ExerciseDemo } from './ExerciseDemo';
import { describeExercise } from './exerciseWords';

export function ExerciseRow({ exercise, onPress }: { exercise: Exercise; onPress: () => void }) {
  return (
    <ListRow
      aria-label={exercise.name}
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      leading={<ExerciseDemo exerciseId={exercise.id} />}
      onPress={onPress}
    />
  );
}
