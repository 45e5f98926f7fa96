import { formatNumber, fromKg, type LoadTrend, type Session } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { Card, Divider, Icon, Row, Stack, Stat, Text } from '../../../ui';
import { ActivityHeading } from '../ActivityHeading';
import { LoadBars } from './LoadBars';

interface LoadCardProps {
  type: Session['type'];
  trend: LoadTrend;
}

export function LoadCard({ type, trend }: LoadCardProps) {
  const { weightUnit } = useSettings();
  const isLifting = type === 'strength';
  const format = (load: number) => formatNumber(isLifting ? fromKg(load, weightUnit) : load);
  return (
    <Card gap="sm">
      <ActivityHeading
        type={type}
        measure={isLifting ? `${weightUnit} lifted` : 'minutes × effort'}
      />
      <Comparison type={type} trend={trend} />
      <LoadBars trend={trend} tone={type} format={format} />
      <Divider />
      <Row align="flex-start">
        <Icon name="square" size={12} tone={type} />
        <Stat grow size="h3" label="Last 7 days" value={format(trend.lastSevenDays)} />
        {trend.ratio !== null && (
          <>
            <Icon name="ellipsis-horizontal" size={14} />
            <Stat
              grow
              size="h3"
              label="28-day average"
              value={format(trend.usualWeek)}
              unit="a week"
            />
          </>
        )}
      </Row>
    </Card>
  );
}

function changeWords(percent: number) {
  if (percent === 0) return { change: 'Level', against: 'with your usual week' };
  const change = percent > 0 ? `↑ ${percent}% heavier` : `↓ ${-percent}% lighter`;
  return { change, against: 'than your usual week' };
}

function Comparison({ type, trend: { ratio, changePercent, sentence } }: LoadCardProps) {
  if (ratio === null || changePercent === null) return <Text tone="muted">{sentence}</Text>;
  const { change, against } = changeWords(changePercent);
  return (
    <Row accessible aria-label={sentence} gap="md">
      <Text variant="big" tabular>
        {(1 + changePercent / 100).toFixed(2)}
        <Text variant="h2" tone="muted">
          ×
        </Text>
      </Text>
      <Stack gap="none" grow>
        <Text weight="semibold" tone={type}>
          {change}
        </Text>
        <Text variant="caption" tone="muted">
          {against}
        </Text>
      </Stack>
    </Row>
  );
}
