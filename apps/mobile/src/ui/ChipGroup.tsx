import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/tokens';
import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './layout';
import type { Option } from './types';

type ChipGroupProps<T> = {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<T>[];
  tone?: Tone;
  error?: string;
  /** Three to a row, where short answers would leave one alone on the last. */
  inThirds?: boolean;
} & (
  | { multiple?: false; value: T | null | undefined; onChange: (value: T) => void }
  | { multiple: true; value: readonly T[]; onChange: (value: T[]) => void }
);

export function ChipGroup<T extends string | number>(props: ChipGroupProps<T>) {
  const { label, hideLabel, options, tone, error, inThirds } = props;

  const isChosen = (value: T) =>
    props.multiple ? props.value.includes(value) : props.value === value;

  const choose = (value: T) => {
    if (!props.multiple) props.onChange(value);
    else if (isChosen(value)) props.onChange(props.value.filter((other) => other !== value));
    else props.onChange([...props.value, value]);
  };

  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <Row wrap align="stretch" role={props.multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={option.label}
            tone={tone}
            selected={isChosen(option.value)}
            onPress={() => choose(option.value)}
            style={[styles.chip, inThirds && styles.third]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  third: { minWidth: '26%' },
});
