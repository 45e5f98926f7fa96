import { formatClock } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useClock } from '../../../context/useClock';
import { spacing } from '../../../theme/tokens';
import { Button, Card, Row, Stat } from '../../../ui';
import { secondsUntil } from '../currentSet';
import { TimeUpAlert } from '../TimeUpAlert';
import type { Hold } from './useHold';

interface HoldTimerProps {
  hold: Hold;
  perSide: boolean;
  onStart: () => void;
}

export function HoldTimer({ hold: { span, stop }, perSide, onStart }: HoldTimerProps) {
  const toStart = useClock((now) => secondsUntil(span?.from ?? null, now));
  const toEnd = useClock((now) => secondsUntil(span?.until ?? null, now));
  if (!span) {
    return (
      <Button label="Start the timer" icon="timer" compact onPress={onStart} style={styles.timer} />
    );
  }

  const label = toStart > 0 ? 'Get ready' : 'Keep going';
  return (
    <Card tone="accent" padding="md" style={styles.timer}>
      <Row>
        <Stat
          label={toEnd > 0 ? label : 'Time is up'}
          value={formatClock(toStart || toEnd)}
          size="big"
          grow
        />
        {toEnd > 0 ? (
          <Button label="Stop" icon="stop" variant="outline" tone="accent" onPress={stop} />
        ) : (
          <Button
            label={perSide ? 'Other side' : 'Again'}
            icon="timer"
            variant="outline"
            tone="accent"
            onPress={onStart}
          />
        )}
      </Row>
      <TimeUpAlert at={span.from} />
      <TimeUpAlert at={span.until} />
    </Card>
  );
}

const styles = StyleSheet.create({
  timer: { marginVertical: spacing.xs },
});
