import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Ink } from '../../../theme/tokens';
import { Row, Text } from '../../../ui';

type Column = 'number' | 'last' | 'load' | 'amount' | 'rpe';

/** The table's columns, up to the tick. */
export function SetColumns({ number, last, load, amount, rpe }: Record<Column, ReactNode>) {
  return (
    <Row gap="xs" grow>
      <View style={styles.number}>{number}</View>
      <View style={styles.last}>{last}</View>
      <View style={styles.load}>{load}</View>
      <View style={styles.amount}>{amount}</View>
      <View style={styles.rpe}>{rpe}</View>
    </Row>
  );
}

interface CellProps {
  text: string | number;
  variant?: 'h3' | 'caption' | 'tiny';
  tone?: Ink;
}

export function Cell({ text, variant = 'h3', tone }: CellProps) {
  return (
    <Text variant={variant} tone={tone} align="center" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

/** What every row is told: its place, and what was done in that place last time. */
export interface SetPlace {
  number: number;
  last: string;
}

export function placeCells({ number, last }: SetPlace, tone: Ink) {
  return {
    number: <Cell text={number} variant="caption" tone={tone} />,
    last: <Cell text={last} variant="caption" tone="muted" />,
  };
}

export const rowStyles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.xxs, borderRadius: radii.md + spacing.xxs },
  tickRoom: { width: sizes.target },
});

const styles = StyleSheet.create({
  number: { width: 22 },
  last: { flex: 1.15 },
  load: { flex: 1.15 },
  amount: { flex: 0.95 },
  rpe: { width: 28 },
});
