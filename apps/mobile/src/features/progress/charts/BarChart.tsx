import { scaleBand } from 'd3-scale';
import { useState } from 'react';
import { Rect } from 'react-native-svg';

import { spacing, tones } from '../../../theme/tokens';
import { dateAxis, PLOT_HEIGHT, valueAxis } from './axes';
import type { ChartProps } from './chart';
import { Plot } from './Plot';

const GAP_SHARE = 0.24;
/** A week off still shows, so that it can be seen to be picked. */
const LEAST_HEIGHT = 2;

export function BarChart(chart: ChartProps) {
  const { marks, tone, selected } = chart;
  const [width, setWidth] = useState(0);
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return null;

  const days = marks.map(({ day }) => day);
  const left = scaleBand(days, [0, width]).paddingInner(GAP_SHARE);
  const half = left.bandwidth() / 2;
  const { y, ticks } = valueAxis(0, Math.max(1, ...marks.map(({ value }) => value)));

  return (
    <Plot
      {...chart}
      width={width}
      onWidth={setWidth}
      positions={days.map((day) => (left(day) ?? 0) + half)}
      valueTicks={ticks}
      dateTicks={dateAxis(first.day, last.day, [half, width - half]).ticks}
    >
      {marks.map(({ day, value }, index) => {
        const height = Math.max(PLOT_HEIGHT - y(value), LEAST_HEIGHT);
        return (
          <Rect
            key={day}
            x={left(day)}
            y={PLOT_HEIGHT - height}
            width={2 * half}
            height={height}
            rx={Math.min(spacing.xs, half)}
            fill={index === selected ? tones[tone].solid : tones[tone].dim}
          />
        );
      })}
    </Plot>
  );
}
