import {
  exerciseById,
  formatDay,
  workingSets,
  type LiftLog,
  type StrengthSession,
} from '@plimsoll/training';
import { useMemo } from 'react';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { Badge, ListGroup, ListRow, Stack, Text } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import { describeSets, describeTarget } from '../../exercises/exerciseWords';
import { comingLifts, goesUp, newReason, type NextTime } from './nextTime';

/** Each lift as it was done, and what that makes of its next target. */
export function LiftsDone({ session }: { session: StrengthSession }) {
  const trainee = useTrainee();
  const today = useToday();
  const coming = useMemo(() => comingLifts(trainee, today), [trainee, today]);
  const nextOf = (lift: LiftLog) => coming.find(({ exerciseId }) => exerciseId === lift.exerciseId);
  const done = session.lifts.filter((lift) => workingSets(lift).length > 0);
  const nextTimes = done.map(nextOf);
  const looksAhead = nextTimes.some(Boolean);
  return (
    <Stack gap="sm">
      <ListGroup title={looksAhead ? 'Today and next time' : 'Exercises'}>
        {done.map((lift, index) => (
          <LiftDone
            key={index}
            lift={lift}
            next={nextTimes[index]}
            reason={newReason(nextTimes, index)}
          />
        ))}
      </ListGroup>
      {looksAhead && (
        <Text variant="caption" tone="muted">
          Next targets assume that you check in feeling normal.
        </Text>
      )}
    </Stack>
  );
}

interface LiftDoneProps {
  lift: LiftLog;
  next?: NextTime;
  reason?: string;
}

function LiftDone({ lift, next, reason }: LiftDoneProps) {
  const { ownExercises, settings } = useTrainee();
  const exercise = exerciseById(lift.exerciseId, ownExercises);
  return (
    <ListRow
      title={exercise.name}
      leading={<ExerciseDemo exerciseId={exercise.id} />}
      badge={
        next?.change && goesUp(next) ? <Badge small label={next.change} tone="progress" /> : null
      }
      subtitle={
        <Stack gap="xxs">
          <Text variant="caption">{describeSets(workingSets(lift), settings.weightUnit)}</Text>
          {next && (
            <Text variant="caption" weight="semibold" tone="accent">
              {`${formatDay(next.day)}: ${describeTarget(exercise, next.target, settings.weightUnit)}`}
            </Text>
          )}
          {reason ? (
            <Text variant="caption" tone="muted">
              {reason}
            </Text>
          ) : null}
        </Stack>
      }
    />
  );
}
