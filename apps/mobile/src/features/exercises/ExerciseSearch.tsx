import {
  canEquip,
  searchExercises,
  stressOverlap,
  type Exercise,
  type Stress,
} from '@plimsoll/training';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { useTrainee } from '../../context/useRecords';
import { Divider, EmptyState, Input, Stack } from '../../ui';
import { ExerciseRow } from './ExerciseRow';
import { SearchFilters, type Filters } from './SearchFilters';
import { useAllExercises } from './useAllExercises';

export interface SearchLimits {
  /** The ids of exercises to leave out. */
  except?: readonly string[];
  /** Exercises that stress any of these carry a warning. */
  avoid?: readonly Stress[];
  /** Those with a warning cannot be picked. */
  safeOnly?: boolean;
}

interface ExerciseSearchProps extends SearchLimits {
  query: string;
  onQuery: (query: string) => void;
  onPick: (exercise: Exercise) => void;
}

/** The catalog and the trainee's own exercises. It brings its own list, and fills its parent. */
export function ExerciseSearch({ query, onQuery, onPick, ...limits }: ExerciseSearchProps) {
  const { except = [], avoid = [], safeOnly } = limits;
  const { profile } = useTrainee();
  const [filters, setFilters] = useState<Filters>({ pattern: null, ownedOnly: false });
  const { pattern, ownedOnly } = filters;

  const found = searchExercises(query, useAllExercises())
    .filter((exercise) => !except.includes(exercise.id))
    .filter((exercise) => pattern === null || exercise.pattern === pattern)
    .filter((exercise) => !ownedOnly || canEquip(exercise, profile.equipment));

  function rowFor(exercise: Exercise) {
    const clashes = stressOverlap(exercise, avoid);
    const onPress = safeOnly && clashes.length > 0 ? undefined : () => onPick(exercise);
    return <ExerciseRow exercise={exercise} clashes={clashes} onPress={onPress} />;
  }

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
      <SearchFilters value={filters} onChange={setFilters} />
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NothingFound}
        renderItem={({ item }) => rowFor(item)}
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
