import { groupBy, platesPerSide } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { colors, radii, spacing, tones } from '../../../theme/tokens';
import { Row, Stack, Text } from '../../../ui';

const TALLEST = 28;
const SHORTEST = 10;
const BAR = 4;

/** One end of the bar, loaded from the plates that the trainee owns. */
export function Plates({ loadKg }: { loadKg: number }) {
  const { weights } = useTrainee();
  const plates = platesPerSide(loadKg, weights);
  const heaviest = Math.max(...weights.plates.map(({ weight }) => weight));
  const sized = (weight: number) => ({
    height: SHORTEST + (TALLEST - SHORTEST) * Math.sqrt(weight / heaviest),
  });
  const inWords = plates ? plates.join(', ') || 'Empty bar' : 'No exact match';
  return (
    <Stack accessible aria-label={`Plates per side: ${inWords}`} gap="xs">
      <Text variant="label" tone="muted" align="right">
        Plates per side
      </Text>
      {plates?.length ? (
        <Row justify="center" style={styles.sleeve}>
          <View style={styles.bar} />
          {[...groupBy(plates, (weight) => weight)].map(([weight, alike]) => (
            <Stack key={weight} gap="xxs" align="center">
              <Row gap="xxs" style={styles.stack}>
                {alike.map((_, index) => (
                  <View key={index} style={[styles.plate, sized(weight)]} />
                ))}
              </Row>
              <Text variant="tiny" weight="semibold">
                {alike.length > 1 ? `${alike.length}×${weight}` : weight}
              </Text>
            </Stack>
          ))}
        </Row>
      ) : (
        <Text variant="caption" align="right">
          {inWords}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sleeve: { paddingHorizontal: spacing.xs },
  bar: {
    position: 'absolute',
    top: (TALLEST - BAR) / 2,
    left: 0,
    right: 0,
    height: BAR,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  stack: { height: TALLEST },
  plate: { width: 9, borderRadius: 3, backgroundColor: tones.accent.solid },
});
