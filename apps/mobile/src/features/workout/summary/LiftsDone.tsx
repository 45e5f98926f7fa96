import { exerciseById, formatDay, workingSets, type StrengthSession } from '@plimsoll/training';
import { useMemo } from 'react';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { ListGroup, ListRow, Stack, Text } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import { describeSets, describeTarget } from '../../exercises/exerciseWords';
import { comingLifts } from './nextTime';

/** Each lift as it was done, and what that makes of its next target. */
export function LiftsDone({ session }: { session: StrengthSession }) {
  const trainee = useTrainee();
  const today = useToday();
  const coming = useMemo(() => comingLifts(trainee, today), [trainee, today]);
  const unit = trainee.settings.weightUnit;
  return (
    <Stack gap="sm">
      <ListGroup title="Today and next time">
        {session.lifts.map((lift, index) => {
          if (workingSets(lift).length === 0) return null;
          const exercise = exerciseById(lift.exerciseId, trainee.ownExercises);
          const next = coming.find(({ exerciseId }) => exerciseId === exercise.id);
          return (
            <ListRow
              key={index}
              title={exercise.name}
              leading={<ExerciseDemo exerciseId={exercise.id} />}
              subtitle={
                <Stack gap="xxs">
                  <Text variant="caption">{describeSets(workingSets(lift), unit)}</Text>
                  {next && (
                    <>
                      <Text variant="caption" weight="semibold" tone="accent">
                        {`${formatDay(next.day)}: ${describeTarget(exercise, next.target, unit)}`}
                      </Text>
                      <Text variant="caption" tone="muted">
                        {next.light ? `Light week. ${next.reason}` : next.reason}
                      </Text>
                    </>
                  )}
                </Stack>
              }
            />
          );
        })}
      </ListGroup>
      <Text variant="caption" tone="muted">
        Next targets assume that you check in feeling normal.
      </Text>
    </Stack>
  );
}
