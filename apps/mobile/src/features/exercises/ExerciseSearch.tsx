import {
  canEquip,
  PATTERN_LABELS,
  PATTERNS,
  searchExercises,
  type Exercise,
  type Pattern,
} from '@plimsoll/training';
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { Chip, Divider, EmptyState, Input, Stack } from '../../ui';
import { ExerciseRow } from './ExerciseRow';
import { useAllExercises } from './useAllExercises';

interface ExerciseSearchProps {
  query: string;
  onQuery: (query: string) => void;
  /** The ids of exercises to leave out. */
  except?: readonly string[];
  onPick: (exercise: Exercise) => void;
}

/** The catalog and the trainee's own exercises. It brings its own list, and fills its parent. */
export function ExerciseSearch({ query, onQuery, except = [], onPick }: ExerciseSearchProps) {
  const { profile } = useTrainee();
  const [pattern, setPattern] = useState<Pattern | null>(null);
  const [ownedOnly, setOwnedOnly] = useState(false);

  const found = searchExercises(query, useAllExercises())
    .filter((exercise) => !except.includes(exercise.id))
    .filter((exercise) => pattern === null || exercise.pattern === pattern)
    .filter((exercise) => !ownedOnly || canEquip(exercise, profile.equipment));

  return (
    <Stack gap="sm" grow>
      <Input
        label="Search exercises"
        hideLabel
        icon="search"
        placeholder="Name, muscle or equipment"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={query}
        onChangeText={onQuery}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filters}
        contentContainerStyle={styles.chips}
      >
        <Chip label="My equipment" selected={ownedOnly} onPress={() => setOwnedOnly(!ownedOnly)} />
        {PATTERNS.map((each) => (
          <Chip
            key={each}
            label={PATTERN_LABELS[each]}
            selected={each === pattern}
            onPress={() => setPattern(each === pattern ? null : each)}
          />
        ))}
      </ScrollView>
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NothingFound}
        renderItem={({ item }) => <ExerciseRow exercise={item} onPress={() => onPick(item)} />}
      />
    </Stack>
  );
}

function NothingFound() {
  return (
    <EmptyState
      icon="search"
      title="No exercise found"
      message="Try fewer words or filters, or create your own."
    />
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
