import { formatRecord, type LiftRecord } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useToday } from '../../../context/useClock';
import { useSettings } from '../../../context/useRecords';
import { Card, Icon, Quantity, Row, Stack, Text, Touchable } from '../../../ui';
import { describeSets } from '../../exercises/exerciseWords';
import { LineChart } from '../charts/LineChart';
import { shortDate } from '../dayWords';
import { liftChart } from './liftChart';

export function LiftChartCard({ outings, weeks }: { outings: LiftRecord[]; weeks: number }) {
  const navigation = useNavigation();
  const today = useToday();
  const unit = useSettings().weightUnit;
  const chart = useMemo(
    () => liftChart(outings, weeks, today, unit),
    [outings, weeks, today, unit],
  );
  const [touched, setTouched] = useState(-1);
  const shown = chart?.marks[touched] ?? chart?.marks.at(-1);

  if (!chart || !shown) {
    return (
      <Card>
        <Text tone="muted">You did not log this lift in that time. Pick a longer range.</Text>
      </Card>
    );
  }
  const { marks, summary } = chart;
  const { outing } = shown;
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text role="heading" variant="h3">
          {chart.title}
        </Text>
        <Text variant="caption" tone="muted">
          {chart.measure}
        </Text>
      </Row>
      <Touchable
        aria-label={`${shown.spoken}. Open the workout`}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: outing.sessionId })}
      >
        <Row grow>
          <Quantity size="title" value={formatRecord(outing, unit)} />
          <Stack gap="none" align="flex-end" grow>
            <Text variant="caption" weight="semibold" tone="strength">
              {shortDate(outing.day, today)}
            </Text>
            <Text variant="caption" tone="muted">
              {describeSets([outing.set], unit)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
      </Touchable>
      <LineChart
        marks={marks}
        summary={summary}
        tone="strength"
        selected={marks.indexOf(shown)}
        onSelect={setTouched}
      />
    </Card>
  );
}
