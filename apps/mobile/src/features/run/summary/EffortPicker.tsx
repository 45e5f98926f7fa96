import { NumberGrid, SectionHeader, Stack, Text } from '../../../ui';

const EFFORTS = [
  { upTo: 2, words: 'Very easy' },
  { upTo: 4, words: 'Easy' },
  { upTo: 6, words: 'Steady' },
  { upTo: 8, words: 'Hard' },
  { upTo: 9, words: 'Very hard' },
  { upTo: 10, words: 'All out' },
];

interface EffortPickerProps {
  value: number | undefined;
  onChange: (rpe: number) => void;
}

/** How hard a whole run was, from 1 to 10. */
export function EffortPicker({ value, onChange }: EffortPickerProps) {
  const effort = value === undefined ? undefined : EFFORTS.find(({ upTo }) => value <= upTo);
  const chosen = effort && (
    <Text variant="caption" weight="semibold" tone="run">{`${value} · ${effort.words}`}</Text>
  );
  return (
    <Stack gap="sm">
      <SectionHeader title="How hard was it?" trailing={chosen ?? '3 is easy, 10 is all out'} />
      <NumberGrid label="Effort" tone="run" value={value} onChange={onChange} />
    </Stack>
  );
}
