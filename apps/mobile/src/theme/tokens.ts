import type { TextStyle } from 'react-native';

export const colors = {
  bg: '#0B0F14',
  card: '#141A22',
  raised: '#1E2631',
  border: '#29333F',
  /** The edge of a control. Too faint for text. */
  outline: '#66758A',
  text: '#F2F5F8',
  muted: '#9BA8B8',
  /** Text and icons on a tone's solid fill. */
  onSolid: '#06110F',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;

const teal = { solid: '#35D0BA', tint: '#10282A', dim: '#1D5A54' } as const;

/**
 * `solid` is for text and fills, `tint` for a ground, and `dim` for a tinted ground's border or a
 * chart's quieter bars. A session's type and a decision's kind are each the name of a tone.
 */
export const tones = {
  accent: teal,
  strength: teal,
  run: { solid: '#A3A6FF', tint: '#20233F', dim: '#484B88' },
  progress: { solid: '#72DD8A', tint: '#152E20', dim: '#2E633F' },
  hold: { solid: '#BCC9D9', tint: '#27313E', dim: '#465364' },
  conservative: { solid: '#FFA665', tint: '#382718', dim: '#74492A' },
  gold: { solid: '#F5D061', tint: '#2E2915', dim: '#665726' },
  danger: { solid: '#FF8189', tint: '#361C22', dim: '#71373F' },
} as const;
export type Tone = keyof typeof tones;

/** A colour that text or an icon can take. */
export type Ink = Tone | 'text' | 'muted' | 'onSolid';

export function inkColor(ink: Ink): string {
  return ink === 'text' || ink === 'muted' || ink === 'onSolid' ? colors[ink] : tones[ink].solid;
}

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  button: 52,
  border: 1,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

/** Each weight is its own family: Android fakes `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type Weight = keyof typeof fontFamilies;

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  hero: { fontFamily: bold, fontSize: 112, lineHeight: 116, letterSpacing: -4 },
  big: { fontFamily: bold, fontSize: 48, lineHeight: 52, letterSpacing: -1.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  h2: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  h3: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  label: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** How far the phone's text size may enlarge each style. What is large already grows least. */
export const maxTextScale: Record<TextVariant, number> = {
  hero: 1,
  big: 1.15,
  title: 1.3,
  h2: 1.4,
  h3: 1.6,
  body: 2,
  caption: 2,
  tiny: 1.6,
  label: 1.6,
};
