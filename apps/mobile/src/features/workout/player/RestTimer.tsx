import { formatClock } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { useClock } from '../../../context/useClock';
import { spacing, tones } from '../../../theme/tokens';
import { Button, Row, Stack, Text } from '../../../ui';
import { restSecondsLeft } from '../currentSet';
import { usePlayer } from './PlayerContext';

const STEP_SEC = 15;

export function RestTimer() {
  const { workout, send } = usePlayer();
  const left = useClock((now) => restSecondsLeft(workout, now));
  if (left === 0) return null;

  const remaining = { width: `${(100 * left) / workout.restSec}%` } as const;
  const button = {
    variant: 'outline',
    tone: 'accent',
    compact: true,
    style: styles.button,
  } as const;
  return (
    <View style={styles.strip}>
      <View style={styles.track}>
        <View style={[styles.bar, remaining]} />
      </View>
      <Row style={styles.content}>
        <Stack
          accessible
          role="timer"
          aria-label={`Rest, ${formatClock(left)} left`}
          gap="none"
          grow
        >
          <Text variant="label" tone="accent">{`Rest · ${formatClock(workout.restSec)}`}</Text>
          <Text variant="big" tabular numberOfLines={1} adjustsFontSizeToFit>
            {formatClock(left)}
          </Text>
        </Stack>
        <Button
          {...button}
          label={`−${STEP_SEC}`}
          aria-label={`Rest ${STEP_SEC} seconds less`}
          onPress={() => send({ type: 'addRest', seconds: -STEP_SEC })}
        />
        <Button
          {...button}
          label={`+${STEP_SEC}`}
          aria-label={`Rest ${STEP_SEC} seconds more`}
          onPress={() => send({ type: 'addRest', seconds: STEP_SEC })}
        />
        <Button
          {...button}
          label="Skip"
          aria-label="Skip rest"
          onPress={() => send({ type: 'skipRest' })}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: tones.accent.tint },
  track: { backgroundColor: tones.accent.dim },
  bar: { height: 3, backgroundColor: tones.accent.solid },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  button: { minWidth: 58 },
});
