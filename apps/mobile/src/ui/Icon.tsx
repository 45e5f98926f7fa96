import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { inkColor, type Ink } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap | 'runner';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decoration, hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  const color = inkColor(tone);
  return (
    <View aria-hidden>
      {name === 'runner' ? (
        <Runner size={size} color={color} />
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}

function Runner({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={15.6} cy={3.9} r={2.3} fill={color} />
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M13.2 8.6 10.9 13.8" strokeWidth={3.4} />
        <Path d="M6 10.6 9.2 7.6 13.4 8.1 16 11.8H19.8" strokeWidth={2.1} />
        <Path d="M4 18.3 8.6 17.9 10.9 13.8 14.9 16.7 13.8 21.7" strokeWidth={2.4} />
      </G>
    </Svg>
  );
}
