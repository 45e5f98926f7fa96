import { formatNumber, formatScheme, fromKg, isLoaded } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { Button, Row, Stack, Text } from '../../../ui';
import { RESISTANCE_LABELS } from '../../exercises/exerciseWords';
import { nextAim, plannedAim, setsLeft, type ShownLift } from '../currentSet';
import { targetReason } from '../targetReason';
import { Plates } from './Plates';
import { usePlayer } from './PlayerContext';

export function LiftTarget({
  lift,
  exercise,
  onRecentBest,
}: ShownLift & { onRecentBest: () => void }) {
  const trainee = useTrainee();
  const { workout } = usePlayer();
  const unit = trainee.settings.weightUnit;
  const targetKg = lift.target.loadKg ?? plannedAim(lift, trainee).loadKg;
  const nextKg = setsLeft(lift) > 0 ? nextAim(lift, trainee).loadKg : undefined;
  const reason = targetReason(lift, trainee);
  return (
    <Stack gap="sm">
      <Row align="flex-start">
        <Stack accessible gap="xs" grow>
          <Text variant="label" tone="muted">
            {lift.extra ? 'Suggested' : 'Target'}
            {lift.change ? (
              <Text
                variant="label"
                tone={lift.change.startsWith('+') ? 'progress' : 'hold'}
              >{`  ${lift.change}`}</Text>
            ) : null}
          </Text>
          <Text variant="h2" tabular>
            {formatScheme({ perSide: false }, lift.target)}
            {exercise.perSide && <Aside text=" a side" />}
            {targetKg ? (
              <>
                <Aside text=" at " />
                {formatNumber(fromKg(targetKg, unit), 2)}
                <Aside
                  text={exercise.resistance === 'dumbbell' ? ` ${unit} per hand` : ` ${unit}`}
                />
              </>
            ) : null}
            {!targetKg && !isLoaded(exercise) && (
              <Aside text={` · ${RESISTANCE_LABELS[exercise.resistance].toLowerCase()}`} />
            )}
          </Text>
        </Stack>
        {exercise.resistance === 'barbell' && nextKg ? <Plates loadKg={nextKg} /> : null}
      </Row>
      {reason ? (
        <Text
          variant="caption"
          tone={workout.decision?.kind === 'conservative' ? 'conservative' : 'muted'}
        >
          {reason}
        </Text>
      ) : null}
      {targetKg === undefined && lift.sets.length === 0 && (
        <Button
          label="Start from a recent best"
          icon="ribbon"
          variant="outline"
          tone="accent"
          compact
          onPress={onRecentBest}
        />
      )}
    </Stack>
  );
}

function Aside({ text }: { text: string }) {
  return (
    <Text weight="medium" tone="muted">
      {text}
    </Text>
  );
}
