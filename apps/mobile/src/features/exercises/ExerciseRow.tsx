import { stressNames, type Exercise, type Stress } from '@plimsoll/training';

import { Badge, ListRow } from '../../ui';
import { ExerciseDemo } from './ExerciseDemo';
import { describeExercise } from './exerciseWords';

interface ExerciseRowProps {
  exercise: Exercise;
  /** What it would stress that the trainee is sparing. */
  clashes?: readonly Stress[];
  onPress?: () => void;
}

export function ExerciseRow({ exercise, clashes = [], onPress }: ExerciseRowProps) {
  const warning = clashes.length > 0 ? `Stresses: ${stressNames(clashes)}` : undefined;
  return (
    <ListRow
      aria-label={exercise.name}
      accessibilityHint={warning}
      title={exercise.name}
      subtitle={
        warning ? (
          <Badge label={warning} icon="warning" tone="conservative" small />
        ) : (
          describeExercise(exercise)
        )
      }
      leading={<ExerciseDemo exerciseId={exercise.id} />}
      onPress={onPress}
    />
  );
}
