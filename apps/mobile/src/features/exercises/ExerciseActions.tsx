import { formatLoad, type Exercise } from '@plimsoll/training';
import { useState } from 'react';

import { useTrainee } from '../../context/useRecords';
import { ListGroup, ListRow } from '../../ui';
import { RecentBestSheet, takesRecentBest } from '../workout/sheets/RecentBestSheet';
import { DeleteExerciseRow } from './DeleteExerciseRow';
import { preferenceFor } from './liftPreferences';
import { OwnExerciseSheet } from './OwnExerciseSheet';

export function ExerciseActions({ exercise }: { exercise: Exercise }) {
  const trainee = useTrainee();
  const [sheet, setSheet] = useState<'recentBest' | 'edit' | null>(null);
  const own = trainee.ownExercises.find(({ id }) => id === exercise.id);
  if (!own && !takesRecentBest(exercise)) return null;

  const { recentBest: best } = preferenceFor(trainee, exercise.id);
  const close = () => setSheet(null);
  return (
    <>
      <ListGroup>
        {takesRecentBest(exercise) && (
          <ListRow
            icon="ribbon-outline"
            title="Enter a recent best"
            subtitle={
              best
                ? `You entered ${formatLoad(best.loadKg, trainee.settings.weightUnit)} × ${best.reps}`
                : 'It sets your next load'
            }
            onPress={() => setSheet('recentBest')}
          />
        )}
        {own && (
          <ListRow icon="create-outline" title="Edit exercise" onPress={() => setSheet('edit')} />
        )}
        {own && <DeleteExerciseRow own={own} />}
      </ListGroup>
      {sheet === 'recentBest' && <RecentBestSheet exercise={exercise} onClose={close} />}
      {sheet === 'edit' && own && <OwnExerciseSheet initial={own} onClose={close} />}
    </>
  );
}
