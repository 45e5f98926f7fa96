import type { Tone } from '../../../theme/tokens';
import { ChoiceCard, Field, Stack, type IconName } from '../../../ui';

export interface Choice<T> {
  value: T;
  subtitle: string;
  icon?: IconName;
  tone?: Tone;
}

interface ChoiceListProps<T extends string> {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice<T>[];
  titles: Record<T, string>;
  value: T | undefined;
  error?: string;
  onChange: (value: T) => void;
}

export function ChoiceList<T extends string>({
  label,
  choices,
  titles,
  value: chosen,
  error,
  onChange,
}: ChoiceListProps<T>) {
  return (
    <Field error={error}>
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {choices.map(({ value, ...look }) => (
          <ChoiceCard
            key={value}
            title={titles[value]}
            selected={value === chosen}
            onPress={() => onChange(value)}
            {...look}
          />
        ))}
      </Stack>
    </Field>
  );
}
