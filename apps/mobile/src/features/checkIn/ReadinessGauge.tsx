import { GOOD_READINESS, LOW_READINESS } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../../theme/tokens';
import { Mark, Row, Text } from '../../ui';

const MARK_WIDTH = 90;
/** The height of the mark's ring at that width, which the scale runs beside. */
const RING_HEIGHT = 63;

/** The mark with readiness as its water level, beside the two scores that change the decision. */
export function ReadinessGauge({ score }: { score: number }) {
  return (
    <Row aria-hidden gap="xs">
      <Mark size={MARK_WIDTH} level={score / 100} />
      <View style={styles.scale}>
        <Tick score={GOOD_READINESS} />
        <Tick score={LOW_READINESS} />
      </View>
    </Row>
  );
}

function Tick({ score }: { score: number }) {
  const level = { bottom: (RING_HEIGHT * score) / 100 - typography.tiny.lineHeight / 2 };
  return (
    <Row gap="xxs" style={[styles.tick, level]}>
      <View style={styles.line} />
      <Text variant="tiny" tone="muted" allowFontScaling={false}>
        {score}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: {
    width: spacing.xxl,
    height: RING_HEIGHT,
    borderLeftWidth: sizes.border,
    borderColor: colors.outline,
  },
  tick: { position: 'absolute', left: 0 },
  line: { width: spacing.xs, height: sizes.border, backgroundColor: colors.outline },
});
