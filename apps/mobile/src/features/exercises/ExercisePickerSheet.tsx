import { useState } from 'react';

import { BottomSheet, Button } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { ExerciseSearch, type SearchLimits } from './ExerciseSearch';
import { OwnExerciseSheet } from './OwnExerciseSheet';

interface ExercisePickerSheetProps extends SearchLimits {
  title?: string;
  /** The sheet closes once this is done, and shows its failure. */
  onPick: (exerciseId: string) => unknown;
  onClose: () => void;
}

/** Picks an exercise, or makes a new one. Mount it to show it. */
export function ExercisePickerSheet({
  title = 'Add exercise',
  onPick,
  onClose,
  ...limits
}: ExercisePickerSheetProps) {
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  const pick = useSheetAction(onPick, onClose);
  return (
    <>
      <BottomSheet
        visible
        title={title}
        scroll={false}
        onClose={onClose}
        footer={
          <>
            {pick.failure}
            <Button
              label="Create your own"
              icon="add"
              variant="secondary"
              onPress={() => setCreating(true)}
            />
          </>
        }
      >
        <ExerciseSearch
          query={query}
          onQuery={setQuery}
          {...limits}
          onPick={({ id }) => pick.run(id)}
        />
      </BottomSheet>
      {creating && (
        <OwnExerciseSheet
          initial={{ name: query }}
          onSaved={pick.run}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
