import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { colors, tones } from '../theme/tokens';

const WIDTH = 120;
const HEIGHT = 96;
const RADIUS = 42;
const WAVE_HEIGHT = 4;
const STROKES = { thin: 3.5, regular: 6, bold: 11 };

interface MarkProps {
  /** Its width. */
  size: number;
  /** How full of water the ring is, from 0 to 1. Without one it is the plain logo. */
  level?: number;
  stroke?: keyof typeof STROKES;
}

/** A ship's load line: a ring with a bar through it. */
export function Mark({ size, level, stroke = level === undefined ? 'bold' : 'thin' }: MarkProps) {
  const ink = level === undefined ? tones.accent.solid : colors.text;
  const barEnd = (WIDTH - STROKES[stroke]) / 2;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * HEIGHT) / WIDTH}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        {level !== undefined && <Water level={level} />}
        <G fill="none" stroke={ink} strokeWidth={STROKES[stroke]}>
          <Circle r={RADIUS} />
          <Path d={`M${-barEnd} 0H${barEnd}`} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}

function Water({ level }: { level: number }) {
  const clipId = useId();
  const surfaceY = RADIUS * (1 - 2 * level);
  const crest = (2 * RADIUS) / 3;
  const waves = `q${crest / 2} ${-WAVE_HEIGHT} ${crest} 0t${crest} 0t${crest} 0`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={RADIUS} />
        </ClipPath>
      </Defs>
      <Circle r={RADIUS} fill={colors.bg} />
      {level > 0 && (
        <Path
          d={`M${-RADIUS} ${surfaceY}${waves}V${RADIUS}H${-RADIUS}Z`}
          fill={tones.accent.solid}
          clipPath={`url(#${clipId})`}
        />
      )}
    </>
  );
}
