import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { Icon, surfaces } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';
import type { WeekDay } from '../plan/week';

const DISC_SIZE = 32;
const ICON_SIZE = 18;

/** A solid disc with a tick for what was done, a tinted one for what is due, and a dot for rest. */
export function DayMark({ done: [session], due, skipped, paused }: WeekDay) {
  if (session) {
    return (
      <View style={[styles.disc, surfaces.solid(session.type)]}>
        <Icon name={SESSION_ICONS[session.type]} size={ICON_SIZE} tone="onSolid" />
        <View style={styles.tick}>
          <Icon name="checkmark-sharp" size={10} tone="onSolid" />
        </View>
      </View>
    );
  }
  if (due) {
    const { type } = due.planned;
    return (
      <View style={[styles.disc, surfaces.soft(type)]}>
        <Icon name={SESSION_ICONS[type]} size={ICON_SIZE} tone={type} />
      </View>
    );
  }
  return (
    <View style={styles.disc}>
      {skipped || paused ? (
        <Icon name={skipped ? 'play-skip-forward' : 'pause'} size={14} tone="muted" />
      ) : (
        <View style={styles.dot} />
      )}
    </View>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  disc: { ...centred, width: DISC_SIZE, height: DISC_SIZE },
  tick: {
    ...centred,
    position: 'absolute',
    right: -spacing.xs - spacing.xxs,
    bottom: -spacing.xs,
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: spacing.xxs,
    borderColor: colors.bg,
    backgroundColor: colors.text,
  },
  dot: { ...centred, width: spacing.xs, height: spacing.xs, backgroundColor: colors.outline },
});
