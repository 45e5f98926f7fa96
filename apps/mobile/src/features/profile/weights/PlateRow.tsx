import { formatCount, MAX_PLATE_PAIRS, type WeightUnit } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { IconButton, Quantity, Row, Stack, Text } from '../../../ui';

interface PlateRowProps {
  size: number;
  unit: WeightUnit;
  pairs: number;
  onAdd: (count: 1 | -1) => void;
}

export function PlateRow({ size, unit, pairs, onAdd }: PlateRowProps) {
  const tone = pairs > 0 ? 'text' : 'muted';
  return (
    <Row style={styles.row}>
      <Stack grow>
        <Quantity value={size} unit={unit} size="h3" tone={tone} />
      </Stack>
      <IconButton
        icon="remove"
        label={`Remove a pair of ${size} ${unit} plates`}
        variant="secondary"
        disabled={pairs === 0}
        onPress={() => onAdd(-1)}
      />
      <Text variant="caption" tone={tone} align="center" tabular style={styles.count}>
        {pairs > 0 ? formatCount(pairs, 'pair') : 'None'}
      </Text>
      <IconButton
        icon="add"
        label={`Add a pair of ${size} ${unit} plates`}
        variant="secondary"
        disabled={pairs === MAX_PLATE_PAIRS}
        onPress={() => onAdd(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  count: { minWidth: 56 },
});
