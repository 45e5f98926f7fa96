import { formatCount, type PrescribedLift } from '@plimsoll/training';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon, Stack, Text, Touchable } from '../../ui';
import { LIFT_PICTURE_SIZE, LiftRow } from './LiftRow';

const WHY = 'Why these numbers?';

interface LiftListProps {
  lifts: readonly PrescribedLift[];
  onSwap?: (lift: PrescribedLift) => void;
}

/** A workout's lifts. Their reasons are a tap away, so that the numbers can be read at a glance. */
export function LiftList({ lifts, onSwap }: LiftListProps) {
  const [explained, setExplained] = useState(false);
  return (
    <Stack gap="xs">
      <Touchable
        aria-label={WHY}
        aria-expanded={explained}
        onPress={() => setExplained(!explained)}
        style={styles.heading}
      >
        <Text variant="label" tone="muted" grow>
          {formatCount(lifts.length, 'exercise')}
        </Text>
        <Text variant="caption" weight="semibold" tone="accent">
          {WHY}
        </Text>
        <Icon name={explained ? 'chevron-up' : 'chevron-down'} size={16} tone="accent" />
      </Touchable>
      {lifts.map((lift) => (
        <Stack key={lift.exerciseId} gap="none">
          <LiftRow lift={lift} onSwap={onSwap} />
          {explained && (
            <Text variant="caption" weight="regular" style={styles.reason}>
              {lift.reason}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The room for a thumb is its own spacing.
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
  reason: { marginLeft: LIFT_PICTURE_SIZE + spacing.md, marginBottom: spacing.sm },
});
