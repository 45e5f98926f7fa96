import type { UnmatchedName } from '@plimsoll/interchange';
import { exerciseById, formatCount } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { Button, ListRow, Text } from '../../../ui';

interface NameRowProps {
  unmatched: UnmatchedName;
  matchedId?: string;
  onMatch: () => void;
  onClear: () => void;
}

export function NameRow({ unmatched, matchedId, onMatch, onClear }: NameRowProps) {
  const { ownExercises } = useTrainee();
  const { name, assisted } = unmatched;
  const sets = formatCount(unmatched.sets, 'set');

  if (assisted) {
    return <ListRow title={name} subtitle={`${sets} · Its weight is help, so it sets no record`} />;
  }
  if (matchedId) {
    return (
      <ListRow
        title={name}
        subtitle={
          <Text variant="caption" tone="accent">
            {`Counts as ${exerciseById(matchedId, ownExercises).name}`}
          </Text>
        }
        trailing={
          <Button
            label="Clear"
            aria-label={`Clear the match of ${name}`}
            variant="outline"
            compact
            onPress={onClear}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={sets}
      trailing={
        <Button
          label="Match"
          aria-label={`Match ${name}`}
          variant="outline"
          tone="accent"
          compact
          onPress={onMatch}
        />
      }
    />
  );
}
