import type { Session } from '@plimsoll/training';
import { useMemo, useState } from 'react';

import { useSettings } from '../../../context/useRecords';
import { Card, Divider, Quantity, Row, Stat, Text } from '../../../ui';
import { ActivityHeading } from '../ActivityHeading';
import { BarChart } from '../charts/BarChart';
import { volumeChart, type VolumeRange } from './volumeChart';

const VERBS = { strength: 'lifted', run: 'run' };

export function VolumeCard({ range, type }: { range: VolumeRange; type: Session['type'] }) {
  const settings = useSettings();
  const { marks, unit, summary, total, average, best } = useMemo(
    () => volumeChart(range, type, settings),
    [range, type, settings],
  );
  const [touched, setTouched] = useState(-1);
  const shown = marks[touched] ?? marks.findLast(({ value }) => value > 0) ?? marks.at(-1);
  if (!shown) return null;

  return (
    <Card>
      <ActivityHeading type={type} measure={`${unit} ${VERBS[type]} a week`} />
      <Row>
        <Quantity size="title" value={shown.figure} unit={unit} />
        <Text variant="caption" weight="semibold" tone={type} align="right" grow>
          {shown.name}
        </Text>
      </Row>
      <BarChart
        marks={marks}
        summary={summary}
        tone={type}
        selected={marks.indexOf(shown)}
        onSelect={setTouched}
      />
      <Divider />
      <Row wrap justify="space-between">
        <Stat size="h3" label="Total" value={total} unit={unit} />
        <Stat size="h3" label="Average" value={average} unit={unit} />
        <Stat size="h3" label="Best week" value={best} unit={unit} />
      </Row>
    </Card>
  );
}
