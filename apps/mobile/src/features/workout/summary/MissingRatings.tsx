import { exerciseById, formatList, type StrengthSession } from '@plimsoll/training';
import { useState } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { Card, SectionHeader, Stack, Text } from '../../../ui';
import { useSessionEdit } from '../../session/savedSession';
import { RpeBar } from '../sets/RpeBar';
import { rated, ratingOf, unratedIn } from './ratings';

/** Asks once for each lift. A question stays once it is answered, so the answer can be changed. */
export function MissingRatings({ session }: { session: StrengthSession }) {
  const { ownExercises } = useTrainee();
  const edit = useSessionEdit(session.id);
  const [questions] = useState(() => unratedIn(session));
  if (questions.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeader title="How hard was it?" trailing="Your RPE sets the next target" />
      <Card padding="md">
        {questions.map((unrated) => {
          const exercise = exerciseById(unrated.exerciseId, ownExercises);
          const sets = `${unrated.numbers.length > 1 ? 'sets' : 'set'} ${formatList(unrated.numbers.map(String))}`;
          return (
            <Stack key={unrated.liftIndex} gap="sm">
              <Text weight="semibold">
                {exercise.name}
                <Text variant="caption" tone="muted">{` · ${sets}`}</Text>
              </Text>
              <RpeBar
                label={`Rate ${exercise.name} at RPE`}
                measure={exercise.measure}
                value={ratingOf(session, unrated)}
                onPick={(rpe) => edit.mutate((saved) => rated(saved, unrated, rpe))}
              />
            </Stack>
          );
        })}
      </Card>
    </Stack>
  );
}
