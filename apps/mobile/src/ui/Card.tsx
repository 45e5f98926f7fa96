import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, type Space, type Tone } from '../theme/tokens';
import { surfaces } from './surfaces';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Tints it. A screen has one tinted card: the one that matters most. */
  tone?: Tone;
  padding?: Space;
  gap?: Space;
  onPress?: () => void;
}

export function Card({ tone, padding = 'lg', gap = 'md', onPress, style, ...rest }: CardProps) {
  const room = { padding: spacing[padding], gap: spacing[gap] };
  const look = [styles.card, tone ? surfaces.tinted(tone) : surfaces.card, room, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
});
