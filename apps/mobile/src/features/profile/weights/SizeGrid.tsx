import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../theme/tokens';
import { Quantity, Row, surfaces, Touchable } from '../../../ui';

interface SizeGridProps {
  sizes: readonly number[];
  owned: readonly number[];
  /** What a screen reader says after each size: `kg dumbbell`. */
  noun: string;
  onToggle: (size: number) => void;
}

export function SizeGrid({ sizes, owned, noun, onToggle }: SizeGridProps) {
  return (
    <Row wrap gap="none" style={styles.grid}>
      {sizes.map((size) => {
        const isOwned = owned.includes(size);
        return (
          <View key={size} style={styles.cell}>
            <Touchable
              role="checkbox"
              aria-label={`${size} ${noun}`}
              aria-checked={isOwned}
              onPress={() => onToggle(size)}
              style={[styles.tile, isOwned ? surfaces.tinted('accent') : styles.missing]}
            >
              <Quantity
                value={size}
                size="body"
                tone={isOwned ? 'accent' : 'muted'}
                align="center"
              />
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xxs },
  // Six to a row.
  cell: { width: '16.66%', padding: spacing.xxs },
  tile: { justifyContent: 'center', borderRadius: radii.md },
  missing: { ...surfaces.outlined(), borderStyle: 'dashed' },
});
