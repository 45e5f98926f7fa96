import {
  formatClock,
  formatDistance,
  formatNumber,
  formatPace,
  fromKm,
  sum,
} from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Divider, Row, Stack, Stat, Text } from '../../../ui';
import { distanceFigure } from '../runWords';
import { useRunReading, type RunOutline } from './useRun';

const LOOK = { size: 'big', align: 'center' } as const;

export function RunFigures({ run }: { run: RunOutline }) {
  return (
    <Stack style={styles.figures}>
      <Divider />
      {run.usesGps ? (
        <Row align="flex-start">
          <Distance run={run} />
          <Divider vertical />
          <Pace run={run} />
        </Row>
      ) : (
        <Unmeasured run={run} />
      )}
    </Stack>
  );
}

function Distance({ run: { unit, target } }: { run: RunOutline }) {
  const distance = useRunReading(({ distanceKm }) => distanceFigure(distanceKm ?? 0, unit));
  const caption = target?.distanceKm ? `of ${formatDistance(target.distanceKm, unit)}` : unit;
  return <Stat {...LOOK} grow label="Distance" value={distance ?? ''} caption={caption} />;
}

function Pace({ run: { unit } }: { run: RunOutline }) {
  const pace = useRunReading((view) => formatPace(view.pace ?? 0, unit));
  const average = useRunReading((view) => view.averagePace && formatPace(view.averagePace, unit));
  const caption = average ? `/${unit} · avg ${average}` : `/${unit}`;
  return <Stat {...LOOK} grow label="Pace now" value={pace ?? ''} caption={caption} />;
}

function Unmeasured({ run: { steps, target, unit } }: { run: RunOutline }) {
  const secondsLeft = useRunReading(({ current, stepIndex }) => {
    const later = steps.slice(stepIndex + 1).map(({ amount }) => amount);
    return (current?.left ?? 0) + sum(later);
  });
  return (
    <Stack gap="xs">
      {target && (
        <Row>
          <Stat {...LOOK} grow label="Time left" value={formatClock(secondsLeft ?? 0)} />
          {target.distanceKm !== undefined && (
            <Stat
              {...LOOK}
              grow
              label="Target"
              value={formatNumber(fromKm(target.distanceKm, unit), 1)}
              unit={unit}
            />
          )}
        </Row>
      )}
      <Text variant="caption" tone="muted" align="center">
        You type the distance when you finish.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { paddingBottom: spacing.xs },
});
