import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import {
  inkColor,
  maxTextScale,
  radii,
  sizes,
  spacing,
  type Ink,
  type Tone,
} from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { surfaces } from './surfaces';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useLargeText } from './useLargeText';

export type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger';

export function buttonLook(variant: ButtonVariant, tone?: Tone): { surface: ViewStyle; ink: Ink } {
  switch (variant) {
    case 'primary':
      return { surface: surfaces.solid(tone ?? 'accent'), ink: 'onSolid' };
    case 'danger':
      return { surface: surfaces.solid('danger'), ink: 'onSolid' };
    case 'secondary':
      return { surface: surfaces.raised, ink: tone ?? 'text' };
    case 'outline':
      return { surface: surfaces.outlined(tone), ink: tone ?? 'text' };
    case 'ghost':
      return { surface: surfaces.clear, ink: tone ?? 'text' };
  }
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  /** For use inside a card or a row. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  loading?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  tone,
  icon,
  compact,
  loading,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { surface, ink } = buttonLook(variant, tone);
  const prominent = ink === 'onSolid' && !compact;
  const share = useLargeText() ? styles.shareByWords : styles.shareEqually;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        surface,
        !compact && styles.full,
        grow && share,
        loading && styles.busy,
        style,
      ]}
      {...rest}
    >
      {loading && <ActivityIndicator aria-hidden color={inkColor(ink)} />}
      {icon && !loading && <Icon name={icon} size={18} tone={ink} />}
      <Text
        variant={prominent ? 'h3' : 'body'}
        // No quieter button may outgrow the main one.
        maxFontSizeMultiplier={maxTextScale.h3}
        weight="semibold"
        tone={ink}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  full: { minHeight: sizes.button },
  shareEqually: { flex: 1 },
  shareByWords: { flexGrow: 1, flexShrink: 1 },
  busy: { opacity: 1 },
});
