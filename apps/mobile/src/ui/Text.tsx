import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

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
  maxFontSizeMultiplier?: number;
}

/**
 * iOS shrinks text until it fits its box, but leaves the line height as it is. So where rounding
 * makes the box a hair lower than the line, the text ends up at 4 points. A spare point prevents it.
 */
function roomToFit({ lineHeight = 0 }: TextStyle, mostScale: number): TextStyle {
  const scale = Math.min(PixelRatio.getFontScale(), mostScale);
  return { minHeight: lineHeight * scale + 1 };
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular,
  grow,
  style,
  maxFontSizeMultiplier = maxTextScale[variant],
  ...rest
}: TextProps) {
  const chosen = {
    color: inkColor(tone),
    fontFamily: weight ? fontFamilies[weight] : typography[variant].fontFamily,
    textAlign: align,
  };
  const look = [
    typography[variant],
    chosen,
    tabular && styles.tabular,
    grow ? styles.grow : styles.wrap,
    style,
  ];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        look,
        rest.adjustsFontSizeToFit && roomToFit(StyleSheet.flatten(look), maxFontSizeMultiplier),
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
