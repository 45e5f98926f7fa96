import { formatRecord, type PersonalRecord } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useToday } from '../../../context/useClock';
import { useSettings } from '../../../context/useRecords';
import { Card, Icon, Quantity, Row, Stack, Text, Touchable } from '../../../ui';
import { SESSION_NOUNS } from '../../history/sessionWords';
import { amountAxis, timeAxis } from '../charts/axes';
import { LineChart } from '../charts/LineChart';
import { shortDate } from '../dayWords';
import { recordChart } from './recordChart';
import { describeOuting } from './recordWords';

export function RecordChartCard({ outings, weeks }: { outings: PersonalRecord[]; weeks: number }) {
  const navigation = useNavigation();
  const today = useToday();
  const units = useSettings();
  const chart = useMemo(
    () => recordChart(outings, weeks, today, units.weightUnit),
    [outings, weeks, today, units],
  );
  const [touched, setTouched] = useState(-1);
  const shown = chart?.marks[touched] ?? chart?.marks.at(-1);

  if (!chart || !shown) {
    return (
      <Card>
        <Text tone="muted">You logged none in that time. Pick a longer range.</Text>
      </Card>
    );
  }
  const { marks, summary } = chart;
  const { outing } = shown;
  const type = outing.kind === 'run' ? 'run' : 'strength';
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
        aria-label={`${shown.spoken}. Open the ${SESSION_NOUNS[type]}`}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: outing.sessionId })}
      >
        <Row grow>
          <Quantity size="title" value={formatRecord(outing, units.weightUnit)} />
          <Stack gap="none" align="flex-end" grow>
            <Text variant="caption" weight="semibold" tone={type}>
              {shortDate(outing.day, today)}
            </Text>
            <Text variant="caption" tone="muted">
              {describeOuting(outing, units)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
      </Touchable>
      <LineChart
        marks={marks}
        summary={summary}
        tone={type}
        axis={type === 'run' ? timeAxis : amountAxis}
        selected={marks.indexOf(shown)}
        onSelect={setTouched}
      />
    </Card>
  );
}
