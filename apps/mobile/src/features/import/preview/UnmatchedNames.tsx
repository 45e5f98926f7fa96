import type { UnmatchedName } from '@plimsoll/interchange';
import { useState } from 'react';

import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { useAllExercises } from '../../exercises/useAllExercises';
import { ShortList } from '../ShortList';
import { NameRow } from './NameRow';

/** An exercise id for each name that was matched by hand. */
export type Matches = ReadonlyMap<string, string>;

interface UnmatchedNamesProps {
  names: readonly UnmatchedName[];
  matches: Matches;
  onChange: (matches: Matches) => void;
}

export function UnmatchedNames({ names, matches, onChange }: UnmatchedNamesProps) {
  const exercises = useAllExercises();
  const [matching, setMatching] = useState<UnmatchedName | null>(null);

  const rowFor = (unmatched: UnmatchedName) => (
    <NameRow
      unmatched={unmatched}
      matchedId={matches.get(unmatched.name)}
      onMatch={() => setMatching(unmatched)}
      onClear={() => onChange(new Map([...matches].filter(([name]) => name !== unmatched.name)))}
    />
  );

  return (
    <>
      <ShortList
        title="Other exercises"
        note="These come in as your own. Match one only if it is the same lift, since it then sets that lift’s loads."
        items={names}
        rowFor={rowFor}
      />
      {matching && (
        <ExercisePickerSheet
          title={`Match ${matching.name}`}
          // Seconds would be taken for reps, or reps for seconds.
          except={exercises
            .filter(({ measure }) => measure !== matching.measure)
            .map(({ id }) => id)}
          onPick={(exerciseId) => onChange(new Map(matches).set(matching.name, exerciseId))}
          onClose={() => setMatching(null)}
        />
      )}
    </>
  );
}
