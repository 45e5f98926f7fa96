import { useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { radii, sizes, spacing, tones } from '../../../theme/tokens';
import { Icon, surfaces, Text, Touchable, type IconName } from '../../../ui';

const HOLD_MS = 1200;

interface HoldButtonProps {
  label: string;
  /** What a screen reader says. It activates the button at once, as it would any other. */
  name: string;
  icon: IconName;
  onHeld: () => void;
  /** The press ended too soon. */
  onTap: () => void;
}

/** A button that a tap in a pocket cannot set off. It fills while it is held. */
export function HoldButton({ label, name, icon, onHeld, onTap }: HoldButtonProps) {
  const [held] = useState(() => new Animated.Value(0));
  const filled = { transform: [{ scaleX: held }] };
  const fill = { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver: true };
  return (
    <Touchable
      aria-label={name}
      delayLongPress={HOLD_MS}
      onPressIn={() => Animated.timing(held, fill).start()}
      onPressOut={() => held.setValue(0)}
      onPress={onTap}
      onLongPress={onHeld}
      // VoiceOver's double tap arrives as the first of these, and TalkBack's as the action.
      onAccessibilityTap={onHeld}
      accessibilityActions={[{ name: 'activate', label: name }]}
      onAccessibilityAction={onHeld}
      style={[styles.button, surfaces.raised]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, filled]} />
      <Icon name={icon} size={18} />
      <Text weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '50%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  fill: { transformOrigin: 'left', backgroundColor: tones.run.dim },
});
