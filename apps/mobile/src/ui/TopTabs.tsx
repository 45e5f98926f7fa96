import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing, tones } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

interface TopTabsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Runs edge to edge, and scrolls when large text makes the tabs wider than the screen. */
export function TopTabs<T extends string>({ options, value, onChange }: TopTabsProps<T>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text weight="semibold" tone={selected ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomColor: colors.border,
    borderBottomWidth: sizes.border,
  },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tab: { justifyContent: 'center', borderBottomColor: 'transparent', borderBottomWidth: 2 },
  selected: { borderBottomColor: tones.accent.solid },
});
