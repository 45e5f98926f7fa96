import { formatCount, formatNumber, type WeekSummary } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Row, Stack, Text } from '../../../ui';
import { WEEKDAYS } from '../weekdays';

function Figure({ value, caption }: { value: number; caption: string }) {
  return (
    <Stack accessible grow gap="none" align="center">
      <Text variant="big" tone={value > 0 ? 'text' : 'muted'}>
        {formatNumber(value, 1)}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

interface WeekInNumbersProps {
  days: number;
  minutes: number;
  /** Missing until the schedule is one that can be planned. */
  week: WeekSummary | undefined;
}

export function WeekInNumbers({ days, minutes, week }: WeekInNumbersProps) {
  const hours = minutes / 60;
  return (
    <Card>
      <Row>
        <Figure value={days} caption={days === 1 ? 'day a week' : 'days a week'} />
        <Divider vertical />
        <Figure value={hours} caption={hours === 1 ? 'hour a week' : 'hours a week'} />
      </Row>
      <Row wrap justify="center" aria-live="polite" style={styles.mix}>
        {week ? (
          <>
            {week.lifts > 0 && (
              <Badge tone="strength" icon="barbell" label={formatCount(week.lifts, 'workout')} />
            )}
            {week.runs > 0 && (
              <Badge tone="run" icon="runner" label={formatCount(week.runs, 'run')} />
            )}
            <Badge icon="moon" label={formatCount(WEEKDAYS.length - days, 'rest day')} />
          </>
        ) : (
          <Text variant="caption" tone="muted" align="center">
            Your week takes shape as you choose
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as a badge, so that the days below do not move under a thumb when the badges come.
  mix: { minHeight: 26 },
});
