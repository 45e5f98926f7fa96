import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { tones } from '../../../theme/tokens';

const WIDTH = 48;
const HEIGHT = 24;
const STROKE = 1.75;

/** The shape of a trend, with no axes. Its row opens the full chart. */
export function Sparkline({ values }: { values: number[] }) {
  if (values.length < 2) return null;
  const x = scaleLinear([0, values.length - 1], [STROKE, WIDTH - STROKE]);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - STROKE, STROKE]);
  const draw = line<number>(
    (_, index) => x(index),
    (value) => y(value),
  ).curve(curveMonotoneX);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={draw(values) ?? ''}
          fill="none"
          stroke={tones.strength.solid}
          strokeWidth={STROKE}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
