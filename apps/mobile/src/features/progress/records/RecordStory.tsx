import {
  formatRecord,
  formatRecordBasis,
  recordSteps,
  type PersonalRecord,
} from '@plimsoll/training';
import { useState } from 'react';

import { useSettings } from '../../../context/useRecords';
import { Card, EmptyState, Icon, Quantity, Row, Stack, Text } from '../../../ui';
import { RangePicker, RANGES } from '../charts/RangePicker';
import { RecordChartCard } from './RecordChartCard';
import { RecordSteps } from './RecordSteps';

/** A record, the chart of every outing (given oldest first), and each time that the record moved. */
export function RecordStory({ outings }: { outings: PersonalRecord[] }) {
  const unit = useSettings().weightUnit;
  const [weeks, setWeeks] = useState(RANGES.all);
  const steps = recordSteps(outings).reverse();
  const [record] = steps;

  if (!record) {
    return (
      <EmptyState
        icon="trophy"
        tone="gold"
        title="No record yet"
        message="Log it once, and its chart starts here."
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
      <RecordChartCard key={weeks} outings={outings} weeks={weeks} />
      <RecordSteps steps={steps} />
    </>
  );
}
