import { useState } from 'react';

import { ExerciseSearch } from '../features/exercises/ExerciseSearch';
import { OwnExerciseSheet } from '../features/exercises/OwnExerciseSheet';
import type { ScreenProps } from '../navigation/types';
import { IconButton, Screen, ScreenHeader } from '../ui';

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>) {
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  const open = (exerciseId: string) => navigation.navigate('Exercise', { exerciseId });
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title="Exercises"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="add"
              label="Create your own"
              tone="accent"
              onPress={() => setCreating(true)}
            />
          }
        />
      }
    >
      <ExerciseSearch query={query} onQuery={setQuery} onPick={({ id }) => open(id)} />
      {creating && (
        <OwnExerciseSheet
          initial={{ name: query }}
          onSaved={open}
          onClose={() => setCreating(false)}
        />
      )}
    </Screen>
  );
}
