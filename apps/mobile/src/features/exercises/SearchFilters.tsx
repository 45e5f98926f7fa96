import { PATTERN_LABELS, PATTERNS, type Pattern } from '@plimsoll/training';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui';

export interface Filters {
  pattern: Pattern | null;
  ownedOnly: boolean;
}

interface SearchFiltersProps {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ value: { pattern, ownedOnly }, onChange }: SearchFiltersProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="My equipment"
        selected={ownedOnly}
        onPress={() => onChange({ pattern, ownedOnly: !ownedOnly })}
      />
      {PATTERNS.map((each) => (
        <Chip
          key={each}
          label={PATTERN_LABELS[each]}
          selected={each === pattern}
          onPress={() => onChange({ pattern: each === pattern ? null : each, ownedOnly })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
