import {
  formatDay,
  formatRecord,
  formatRecordBasis,
  liftProgression,
  recordSteps,
  type History,
  type LiftRecord,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useSettings } from '../../../context/useRecords';
import {
  Card,
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  Quantity,
  Row,
  Stack,
  Text,
} from '../../../ui';
import { describeSets } from '../../exercises/exerciseWords';
import { RangePicker, RANGES } from '../charts/RangePicker';
import { LiftChartCard } from './LiftChartCard';

interface LiftStoryProps {
  history: History;
  exerciseId: string;
  kind?: LiftRecord['kind'];
}

/** One lift's record, its chart, and each time that the record moved. */
export function LiftStory({ history, exerciseId, kind }: LiftStoryProps) {
  const navigation = useNavigation();
  const unit = useSettings().weightUnit;
  const [weeks, setWeeks] = useState(RANGES.all);
  const outings = useMemo(
    () => liftProgression(history, exerciseId, kind),
    [history, exerciseId, kind],
  );
  const steps = recordSteps(outings).reverse();
  const [record] = steps;

  if (!record) {
    return (
      <EmptyState
        icon="trophy"
        tone="gold"
        title="No record yet"
        message="Log a set of this lift, and its chart starts here."
      />
    );
  }
  return (
    <>
      <Card tone="gold" accessible>
        <Row gap="md">
          <Icon name="trophy" size={28} tone="gold" />
          <Stack gap="none" grow>
            <Quantity size="title" tone="gold" value={formatRecord(record, unit)} />
            <Text variant="caption">{formatRecordBasis(record, unit)}</Text>
          </Stack>
        </Row>
      </Card>
      <RangePicker value={weeks} onChange={setWeeks} />
      <LiftChartCard key={weeks} outings={outings} weeks={weeks} />
      <ListGroup title="How the record grew">
        {steps.map((step) => (
          <ListRow
            key={step.sessionId}
            title={formatRecord(step, unit)}
            subtitle={step.set.loadKg > 0 ? describeSets([step.set], unit) : undefined}
            value={formatDay(step.day, 'd MMM yyyy')}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: step.sessionId })}
          />
        ))}
      </ListGroup>
    </>
  );
}
