import { clamp } from '@plimsoll/training';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { colors, spacing, typography } from '../../../theme/tokens';
import { PLOT_HEIGHT, type Tick } from './axes';
import type { ChartProps } from './chart';

/** Room for the axes' words. */
const MARGIN = { top: spacing.sm, left: 42, bottom: spacing.xl };
const HEIGHT = MARGIN.top + PLOT_HEIGHT + MARGIN.bottom;
const HALF_A_DATE = 19;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlotProps extends ChartProps {
  width: number;
  onWidth: (width: number) => void;
  /** Where each mark's middle is. */
  positions: readonly number[];
  valueTicks: readonly Tick[];
  dateTicks: readonly Tick[];
  children: ReactNode;
}

/** A chart's axes. A touch picks the nearest mark, and a screen reader steps through them. */
export function Plot({ marks, summary, selected, onSelect, positions, ...plot }: PlotProps) {
  function pick({ nativeEvent }: GestureResponderEvent) {
    const distances = positions.map((x) => Math.abs(nativeEvent.locationX - MARGIN.left - x));
    onSelect(distances.indexOf(Math.min(...distances)));
  }
  function step({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(selected + change, 0, marks.length - 1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={step}
      aria-label={summary}
      aria-valuetext={marks[selected]?.spoken}
      onLayout={({ nativeEvent }) => plot.onWidth(nativeEvent.layout.width - MARGIN.left)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
      style={styles.frame}
    >
      {/* A touch is measured from the view that it lands on, so the drawing takes none. */}
      <View aria-hidden style={styles.drawing}>
        {plot.width > 0 && <Drawing {...plot} />}
      </View>
    </View>
  );
}

type DrawingProps = Pick<PlotProps, 'width' | 'valueTicks' | 'dateTicks' | 'children'>;

function Drawing({ width, valueTicks, dateTicks, children }: DrawingProps) {
  const { fontFamily, fontSize } = typography.tiny;
  const words = { fontFamily, fontSize, fill: colors.muted };
  return (
    <Svg width={MARGIN.left + width} height={HEIGHT}>
      <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
        {valueTicks.map(({ at, label }) => (
          <G key={at}>
            <Line x1={0} x2={width} y1={at} y2={at} stroke={colors.border} />
            <SvgText {...words} x={-MARGIN.left} y={at + spacing.xs}>
              {label}
            </SvgText>
          </G>
        ))}
        {dateTicks.map(({ at, label }) => (
          <SvgText
            key={at}
            {...words}
            x={Math.min(at, width - HALF_A_DATE)}
            y={PLOT_HEIGHT + spacing.lg}
            textAnchor="middle"
          >
            {label}
          </SvgText>
        ))}
        {children}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  drawing: { pointerEvents: 'none' },
});
