import { formatClock, formatCount, isPaused } from '@plimsoll/training';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useClock } from '../../../context/useClock';
import { spacing } from '../../../theme/tokens';
import { Button, IconButton, ProgressSegments, Row, Stack, Text, useLargeText } from '../../../ui';
import { elapsedSeconds } from '../../session/activeSession';
import type { ActiveWorkout } from '../activeWorkout';
import { totalSetsDone, totalSetsLeft } from '../currentSet';
import { usePlayer } from './PlayerContext';

export function PlayerHeader({ onFinish }: { onFinish: () => void }) {
  const { workout, send } = usePlayer();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const done = totalSetsDone(workout);
  const tally = `${done} of ${formatCount(done + totalSetsLeft(workout), 'set')}`;
  return (
    <Stack gap="sm" style={styles.header}>
      <Row>
        <IconButton
          icon="chevron-down"
          label="Minimise"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))}
          style={styles.minimise}
        />
        <Stack gap="none" grow>
          <Text role="heading" variant="h3" numberOfLines={1}>
            {workout.title}
          </Text>
          <Elapsed workout={workout} tally={workout.lifts.length > 0 ? tally : 'No sets yet'} />
        </Stack>
        {!isPaused(workout) && (
          <IconButton
            icon="pause"
            label="Pause"
            variant="secondary"
            onPress={() => send({ type: 'pause' })}
          />
        )}
        <Button
          label="Finish"
          icon={largeText ? undefined : 'flag'}
          variant="secondary"
          compact
          onPress={onFinish}
        />
      </Row>
      <ProgressSegments
        label={`${tally} done`}
        count={workout.lifts.length}
        filled={workout.lifts.map(({ sets, setCount }) => sets.length / Math.max(setCount, 1))}
      />
    </Stack>
  );
}

function Elapsed({ workout, tally }: { workout: ActiveWorkout; tally: string }) {
  const time = useClock((now) => formatClock(elapsedSeconds(workout, now)));
  const paused = isPaused(workout);
  const largeText = useLargeText();
  return (
    <Text variant="caption" tone={paused ? 'conservative' : 'muted'} numberOfLines={1} tabular>
      {largeText ? time : `${time} · ${paused ? 'Paused' : tally}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  minimise: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
