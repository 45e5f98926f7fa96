import { useTrainee } from '../../context/useRecords';
import { Card, SectionHeader, Stack, Text } from '../../ui';

/** What the program had to give up for this trainee, and why. */
export function ProgramNotes() {
  const { notes } = useTrainee().program;
  if (notes.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeader title="About your plan" />
      <Card gap="sm">
        {notes.map((note) => (
          <Text key={note} tone="muted">
            {note}
          </Text>
        ))}
      </Card>
    </Stack>
  );
}
