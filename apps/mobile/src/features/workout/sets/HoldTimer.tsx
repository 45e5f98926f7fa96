import { formatClock } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useClock } from '../../../context/useClock';
import { spacing } from '../../../theme/tokens';
import { Button, Card, Row, Stat } from '../../../ui';
import type { Hold } from '../activeWorkout';
import { secondsUntil } from '../currentSet';

interface HoldTimerProps {
  hold: Hold | undefined;
  perSide: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function HoldTimer({ hold, perSide, onStart, onStop }: HoldTimerProps) {
  const toStart = useClock((now) => secondsUntil(hold?.from ?? null, now));
  const toEnd = useClock((now) => secondsUntil(hold?.until ?? null, now));
  if (!hold) {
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
          <Button label="Stop" icon="stop" variant="outline" tone="accent" onPress={onStop} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  timer: { marginVertical: spacing.xs },
});
