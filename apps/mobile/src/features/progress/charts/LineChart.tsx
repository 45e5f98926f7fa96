import { area, curveMonotoneX, line } from 'd3-shape';
import { useState } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { colors, tones } from '../../../theme/tokens';
import { dateAxis, PLOT_HEIGHT, type Tick } from './axes';
import type { ChartProps } from './chart';
import { Plot } from './Plot';

const DOT = { plain: 2.5, selected: 5.5 };
const INSET = DOT.selected + 2;
/** More dots than these would hide the line. */
const MOST_DOTS = 30;

interface LineChartProps extends ChartProps {
  axis: (low: number, high: number) => { y: (value: number) => number; ticks: Tick[] };
}

export function LineChart({ axis, ...chart }: LineChartProps) {
  const { marks, tone, selected } = chart;
  const [width, setWidth] = useState(0);
  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last) return null;

  const values = marks.map(({ value }) => value);
  const { y, ticks: valueTicks } = axis(Math.min(...values), Math.max(...values));
  const { x, ticks: dateTicks } = dateAxis(first.day, last.day, [INSET, width - INSET]);
  const points = marks.map(({ day, value }): [number, number] => [x(day), y(value)]);
  const [pickedX, pickedY] = points[selected] ?? [0, 0];
  const ink = tones[tone].solid;

  return (
    <Plot
      {...chart}
      width={width}
      onWidth={setWidth}
      positions={points.map(([pointX]) => pointX)}
      valueTicks={valueTicks}
      dateTicks={dateTicks}
    >
      <Path
        d={area().y0(PLOT_HEIGHT).curve(curveMonotoneX)(points) ?? ''}
        fill={ink}
        opacity={0.1}
      />
      <Path
        d={line().curve(curveMonotoneX)(points) ?? ''}
        fill="none"
        stroke={ink}
        strokeWidth={2}
      />
      {points.length <= MOST_DOTS &&
        points.map(([cx, cy], index) => (
          <Circle key={index} cx={cx} cy={cy} r={DOT.plain} fill={ink} />
        ))}
      <Line
        x1={pickedX}
        x2={pickedX}
        y1={pickedY}
        y2={PLOT_HEIGHT}
        stroke={colors.outline}
        strokeDasharray="3 3"
      />
      <Circle
        cx={pickedX}
        cy={pickedY}
        r={DOT.selected}
        fill={colors.text}
        stroke={ink}
        strokeWidth={2}
      />
    </Plot>
  );
}
