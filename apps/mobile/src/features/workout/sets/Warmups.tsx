import { formatCount, warmupSets } from '@plimsoll/training';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { Chip, Icon, Row, Text, Touchable } from '../../../ui';
import { describeSet } from '../../exercises/exerciseWords';
import { nextAim, type ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';

/** One line until it is opened, and gone once the work begins. */
export function Warmups({ liftIndex, lift, exercise }: ShownLift) {
  const trainee = useTrainee();
  const { send } = usePlayer();
  const [open, setOpen] = useState(false);
  const ramp = warmupSets(exercise, { ...lift.target, ...nextAim(lift, trainee) }, trainee.weights);
  if (ramp.length === 0 || lift.sets.length > 0 || lift.setCount === 0) return null;
  return (
    <>
      <Touchable
        aria-label="Warm-up"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Icon name="flame-outline" size={16} tone="muted" />
        <Text variant="caption" weight="semibold" grow>
          Warm-up
        </Text>
        <Text variant="caption" tone="muted">{`${formatCount(ramp.length, 'set')}, optional`}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {open && (
        <Row gap="xs" wrap>
          {ramp.map((set) => (
            <Chip
              key={set.loadKg}
              label={describeSet(set, trainee.settings.weightUnit)}
              tone="progress"
              selected={lift.warmups.some(({ loadKg }) => loadKg === set.loadKg)}
              onPress={() => send({ type: 'toggleWarmup', liftIndex, set })}
              style={styles.chip}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Its 44-point target reaches into the card's gaps.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
  chip: { flexGrow: 1 },
});
