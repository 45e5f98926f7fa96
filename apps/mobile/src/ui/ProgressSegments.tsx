import { clamp } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme/tokens';
import { Row } from './layout';

interface ProgressSegmentsProps {
  /** What a screen reader says: "Step 5 of 6". */
  label: string;
  /** One segment makes a plain progress bar. */
  count: number;
  /** How many are full, where 1.5 half fills the second. Or each one's own share, from 0 to 1. */
  filled: number | readonly number[];
}

export function ProgressSegments({ label, count, filled }: ProgressSegmentsProps) {
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {Array.from({ length: count }, (_, index) => {
        const share = typeof filled === 'number' ? filled - index : (filled[index] ?? 0);
        const length = { width: `${100 * clamp(share, 0, 1)}%` } as const;
        return (
          <View key={index} style={styles.segment}>
            <View style={[styles.fill, length]} />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { backgroundColor: tones.accent.solid },
});
