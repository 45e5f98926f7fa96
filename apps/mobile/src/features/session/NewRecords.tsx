import {
  exerciseById,
  formatRecord,
  formatRecordBasis,
  formatRecordGain,
  liftName,
  recordsSetBy,
  type NewRecord,
  type Session,
} from '@plimsoll/training';

import { useAccount } from '../../context/AppContext';
import { useHistory, useTrainee } from '../../context/useRecords';
import { Card, Icon, Notice, Row, Stack, Text } from '../../ui';

/** The records that a session broke. Nothing is called one until the whole history is read. */
export function NewRecords({ session }: { session: Session }) {
  const { records } = useAccount();
  const { history, status } = useHistory();
  if (status === 'failed') {
    return (
      <Notice
        kind="warning"
        message="Your older training could not be read, so records are not shown."
        action={{ label: 'Try again', onPress: () => void records.loadHistory() }}
      />
    );
  }

  const broken = status === 'whole' ? recordsSetBy(session, history) : [];
  if (broken.length === 0) return null;
  return (
    <Card tone="gold" padding="md">
      {broken.map((record) => (
        <RecordRow key={record.key} record={record} />
      ))}
    </Card>
  );
}

function RecordRow({ record }: { record: NewRecord }) {
  const { ownExercises, settings } = useTrainee();
  const unit = settings.weightUnit;
  const name =
    record.kind === 'run'
      ? `${record.distanceKm} km`
      : liftName(exerciseById(record.exerciseId, ownExercises));
  return (
    <Row accessible gap="md">
      <Icon name="trophy" size={22} tone="gold" />
      <Stack gap="none" grow>
        <Row align="baseline">
          <Text weight="semibold" tone="gold" grow>{`New ${name} record`}</Text>
          <Text variant="h3" weight="bold" tone="gold" tabular>
            {formatRecord(record, unit)}
          </Text>
        </Row>
        <Text variant="caption">{formatRecordGain(record, unit)}</Text>
        <Text variant="caption" tone="muted">
          {formatRecordBasis(record, unit)}
        </Text>
      </Stack>
    </Row>
  );
}
