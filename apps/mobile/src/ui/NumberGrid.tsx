import type { Tone } from '../theme/tokens';
import { ChoiceTile } from './ChoiceTile';
import { Row, Stack } from './layout';
import { Text } from './Text';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface NumberGridProps {
  /** A screen reader says it before each number: "Effort 7". */
  label: string;
  value: number | null | undefined;
  onChange: (value: number) => void;
  tone?: Tone;
}

/** Picks an effort from 1 to 10. */
export function NumberGrid({ label, value, onChange, tone = 'accent' }: NumberGridProps) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {ROWS.map((numbers) => (
        <Row key={numbers[0]}>
          {numbers.map((number) => (
            <ChoiceTile
              key={number}
              label={`${label} ${number}`}
              tone={tone}
              selected={number === value}
              onPress={() => onChange(number)}
            >
              <Text weight="semibold" tone={number === value ? tone : 'text'} tabular>
                {number}
              </Text>
            </ChoiceTile>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
