import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  inkColor,
  maxTextScale,
  typography,
  type Ink,
  type TextVariant,
  type Weight,
} from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Figures of one width, so that a changing number holds still. */
  tabular?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular,
  grow,
  style,
  ...rest
}: TextProps) {
  const chosen = {
    color: inkColor(tone),
    fontFamily: weight ? fontFamilies[weight] : typography[variant].fontFamily,
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale[variant]}
      style={[
        typography[variant],
        chosen,
        tabular && styles.tabular,
        grow ? styles.grow : styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  // Without this, long text in a row runs off the screen instead of wrapping.
  wrap: { flexShrink: 1 },
});
