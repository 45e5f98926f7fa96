import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';

import { colors } from '../theme/tokens';
import { FocusedFieldContext } from './FormScroll';
import { closeTopLayer } from './overlayStack';

const FADE_IN_MS = 160;
/** Above zero, so that the very first frame answers the tap. */
const FIRST_OPACITY = 0.2;

interface OverlayLayerProps {
  /** False under another layer, and while fading out, when a second tap must not act again. */
  active: boolean;
  children: ReactNode;
}

/** A sheet or dialog over a scrim that closes it. */
export function OverlayLayer({ active, children }: OverlayLayerProps) {
  const [fade] = useState(() => ({ opacity: new Animated.Value(FIRST_OPACITY) }));

  useEffect(() => {
    Animated.timing(fade.opacity, {
      toValue: 1,
      duration: FADE_IN_MS,
      useNativeDriver: true,
    }).start();
  }, [fade]);

  return (
    <Animated.View
      aria-hidden={!active}
      onAccessibilityEscape={closeTopLayer}
      style={[StyleSheet.absoluteFill, fade, !active && styles.inert]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={closeTopLayer}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* The screen underneath must not scroll for a field up here. */}
      <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  inert: { pointerEvents: 'none' },
});
