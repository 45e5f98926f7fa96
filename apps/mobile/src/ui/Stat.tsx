import { StyleSheet } from 'react-native';

import type { Ink } from '../theme/tokens';
import { Card } from './Card';
import { Stack } from './layout';
import { Text } from './Text';

const UNIT_SIZES = {
  body: 'caption',
  h3: 'caption',
  h2: 'caption',
  title: 'body',
  big: 'h3',
  hero: 'h2',
} as const;

interface QuantityProps {
  value: string | number;
  unit?: string;
  size?: keyof typeof UNIT_SIZES;
  tone?: Ink;
  align?: 'center' | 'right';
}

/** A number with a smaller, quieter unit after it. It shrinks to stay on one line. */
export function Quantity({ value, unit, size = 'h2', tone, align }: QuantityProps) {
  return (
    <Text
      variant={size}
      weight={size === 'body' ? 'semibold' : undefined}
      tone={tone}
      align={align}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
      {unit ? (
        <Text variant={UNIT_SIZES[size]} weight="medium" tone="muted">{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

interface StatProps extends QuantityProps {
  label: string;
  /** Under the number. */
  caption?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Stat({ label, caption, grow, ...quantity }: StatProps) {
  return (
    <Stack accessible gap="xs" grow={grow}>
      <Text
        variant="label"
        tone="muted"
        align={quantity.align}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <Quantity {...quantity} />
      {caption ? (
        <Text variant="caption" tone="muted" align={quantity.align}>
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

/** For a `Row` of two or three. A card with a long number takes room from its neighbours. */
export function StatCard(stat: Omit<StatProps, 'grow'>) {
  return (
    <Card padding="md" style={styles.card}>
      <Stat {...stat} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, minWidth: '28%', alignSelf: 'stretch' },
});
