import { formatClock } from '@plimsoll/training';
import { secondsInHour } from 'date-fns/constants';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Stack, Text } from '../../../ui';
import { useRunReading } from './useRun';

const SHORT_SCREEN = 740;

export function RunClock({ paused }: { paused: boolean }) {
  const seconds = useRunReading((view) => view.seconds) ?? 0;
  const isTight = useWindowDimensions().height < SHORT_SCREEN || seconds >= secondsInHour;
  return (
    <Stack accessible gap="none" align="center" justify="center" style={styles.frame}>
      <Text variant="label" tone={paused ? 'conservative' : 'muted'}>
        {paused ? 'Paused' : 'Time'}
      </Text>
      <Text
        variant="hero"
        tone={paused ? 'conservative' : 'text'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isTight && styles.tight}
      >
        {formatClock(seconds)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  tight: { fontSize: 80, lineHeight: 84, letterSpacing: -3 },
});
