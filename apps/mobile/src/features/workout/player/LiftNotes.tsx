import { lastOuting } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { radii, spacing } from '../../../theme/tokens';
import { Icon, surfaces, Text, Touchable } from '../../../ui';
import type { ActiveLift } from '../activeWorkout';

/** Today's note on a lift, or else the one left last time. */
export function LiftNotes({ lift, onEdit }: { lift: ActiveLift; onEdit: () => void }) {
  const earlier = lastOuting(useTrainee().sessions, lift.exerciseId)?.lift.note;
  if (!lift.note && !earlier) return null;
  return (
    <Touchable
      accessibilityHint="Edits the note"
      onPress={onEdit}
      style={[styles.note, surfaces.raised]}
    >
      <Icon name="create-outline" size={18} tone="muted" />
      <Text variant="caption" numberOfLines={3} grow>
        {lift.note ?? `Last time: ${earlier}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
