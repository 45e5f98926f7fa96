import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../theme/tokens';
import { Field } from './Field';
import { Row } from './layout';
import { surfaces } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';
import { useLargeText } from './useLargeText';

interface SegmentedControlProps<T> {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  tone?: Tone;
  /** Takes the room left in a row. */
  grow?: boolean;
}

export function SegmentedControl<T extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  tone = 'accent',
  grow,
}: SegmentedControlProps<T>) {
  const wraps = useLargeText();
  return (
    <Field label={hideLabel ? undefined : label} grow={grow}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="none"
        align="stretch"
        wrap={wraps}
        style={[styles.track, surfaces.card]}
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                wraps ? styles.asWideAsWords : styles.equal,
                selected ? surfaces.selected(tone) : surfaces.clear,
              ]}
            >
              <Text weight="semibold" tone={selected ? tone : 'muted'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xxs, borderRadius: radii.md + spacing.xxs },
  equal: { flex: 1 },
  asWideAsWords: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  segment: { justifyContent: 'center', padding: spacing.xs, borderRadius: radii.md },
});
