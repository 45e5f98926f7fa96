import {
  formatPace,
  splitRows,
  type DistanceUnit,
  type RunSession,
  type SplitRow,
} from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../context/useRecords';
import { radii, spacing, tones } from '../../../theme/tokens';
import { Card, Row, Text } from '../../../ui';

/** A run with no whole split, or with a typed distance, draws nothing. */
export function SplitsCard({ session }: { session: RunSession }) {
  const unit = useSettings().distanceUnit;
  const splits = splitRows(session, unit);
  if (splits.length === 0) return null;

  const fastest = splits.reduce((best, split) => (split.secPerKm < best.secPerKm ? split : best));
  return (
    <Card gap="xs">
      <Row justify="space-between" style={styles.heading}>
        <Text role="heading" variant="label" tone="muted">
          {unit === 'km' ? 'Km splits' : 'Mile splits'}
        </Text>
        <Text variant="label" tone="muted">
          Pace
        </Text>
      </Row>
      {splits.map((split, index) => (
        <Split key={index} split={split} fastest={fastest} unit={unit} />
      ))}
    </Card>
  );
}

interface SplitProps {
  split: SplitRow;
  fastest: SplitRow;
  unit: DistanceUnit;
}

function Split({ split, fastest, unit }: SplitProps) {
  const isFastest = split === fastest;
  const pace = formatPace(split.secPerKm, unit);
  const length = { width: `${(100 * fastest.secPerKm) / split.secPerKm}%` } as const;
  return (
    <Row
      accessible
      aria-label={`${split.mark} ${unit}, ${pace} pace${isFastest ? ', fastest' : ''}`}
    >
      <Text variant="caption" tone="muted" tabular style={styles.mark}>
        {split.mark}
      </Text>
      <View style={styles.lane}>
        <View style={[styles.bar, isFastest && styles.fastest, length]} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        tone={isFastest ? 'run' : 'text'}
        align="right"
        tabular
        style={styles.pace}
      >
        {pace}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xxs },
  mark: { minWidth: 30 },
  lane: { flex: 1 },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: tones.run.dim },
  fastest: { backgroundColor: tones.run.solid },
  pace: { minWidth: 40 },
});
