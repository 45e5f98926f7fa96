import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing, tones } from '../../theme/tokens';
import { Mark } from '../../ui';

const MARK_SHARE_OF_HEIGHT = 0.3;
const LEVEL = 0.72;
/** In a box 100 high, at the height of the water inside the mark. */
const SURFACE = 'M0 31q40 4 80 0t80 0t80 0t80 0t80 0';

/** A whole screen: the mark afloat, with `children` under the water. */
export function Waterline({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const statusBar = { paddingTop: insets.top };
  const homeBar = { paddingBottom: insets.bottom + spacing.xs };
  return (
    <View style={[styles.screen, statusBar]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.sky} />
        <View style={styles.surface}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
              <Path d={`${SURFACE}V100H0Z`} fill={tones.accent.tint} />
              <Path d={SURFACE} fill="none" stroke={tones.accent.dim} strokeWidth={0.8} />
            </Svg>
          </View>
          <Mark size={height * MARK_SHARE_OF_HEIGHT} level={LEVEL} stroke="regular" />
        </View>
        <View style={[styles.water, homeBar]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bg },
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: spacing.lg },
  surface: { alignItems: 'center' },
  water: {
    flexGrow: 1,
    gap: spacing.sm,
    // The overlap hides the seam that a fractional height would leave.
    marginTop: -1,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.accent.tint,
  },
});
