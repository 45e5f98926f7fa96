import { formatDay, type LoadTrend } from '@plimsoll/training';
import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies, spacing, tones, typography, type Tone } from '../../../theme/tokens';

const FLOOR = 88;
const HEIGHT = FLOOR + spacing.xl;
const LEAST_BAR = 2;
/** A shorter bar has its number above it. */
const ROOM_FOR_A_NUMBER = 26;

const NUMBER = { fontFamily: fontFamilies.semibold, fontSize: typography.caption.fontSize };
const DATE = { fontFamily: fontFamilies.medium, fontSize: typography.tiny.fontSize };

interface LoadBarsProps {
  trend: LoadTrend;
  tone: Tone;
  format: (load: number) => string;
}

/** The last 28 days, seven at a time, under a line at the usual week. */
export function LoadBars({ trend, tone, format }: LoadBarsProps) {
  const [width, setWidth] = useState(0);
  const bars = trend.bars.map(({ to, load }, index) => {
    const isLatest = index === trend.bars.length - 1;
    return { load, isLatest, name: `to ${isLatest ? 'today' : formatDay(to, 'd MMM')}` };
  });
  const x = scaleBand(
    bars.map(({ name }) => name),
    [0, width],
  )
    .paddingInner(0.2)
    .paddingOuter(0.1);
  const heightOf = scaleLinear(
    [0, Math.max(1, ...bars.map(({ load }) => load))],
    [0, FLOOR - LEAST_BAR],
  );
  const usualY = FLOOR - heightOf(trend.usualWeek);

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ name, load }) => `7 days ${name}: ${format(load)}`).join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {bars.map(({ name, load, isLatest }) => {
            const height = Math.max(heightOf(load), LEAST_BAR);
            const middle = x.bandwidth() / 2;
            const holdsNumber = height >= ROOM_FOR_A_NUMBER;
            return (
              <G key={name} transform={`translate(${x(name)} ${FLOOR})`}>
                <Rect
                  y={-height}
                  width={x.bandwidth()}
                  height={height}
                  rx={Math.min(6, height / 2)}
                  fill={isLatest ? tones[tone].solid : tones[tone].dim}
                />
                <SvgText
                  {...NUMBER}
                  x={middle}
                  y={-spacing.sm - (holdsNumber ? 0 : height)}
                  textAnchor="middle"
                  fill={isLatest && holdsNumber ? colors.onSolid : colors.text}
                >
                  {format(load)}
                </SvgText>
                <SvgText
                  {...DATE}
                  x={middle}
                  y={spacing.lg}
                  textAnchor="middle"
                  fill={isLatest ? colors.text : colors.muted}
                >
                  {name}
                </SvgText>
              </G>
            );
          })}
          {trend.ratio !== null && (
            <Line
              x1={0}
              x2={width}
              y1={usualY}
              y2={usualY}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});
