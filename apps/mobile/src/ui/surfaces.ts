import { colors, sizes, tones, type Tone } from '../theme/tokens';

function surface(backgroundColor: string, borderColor = backgroundColor) {
  return { backgroundColor, borderColor, borderWidth: sizes.border };
}

/** The ground and border of every box, as styles. All have one border width, so none shifts. */
export const surfaces = {
  clear: surface('transparent'),
  sunken: surface(colors.bg),
  card: surface(colors.card, colors.border),
  raised: surface(colors.raised, colors.border),
  solid: (tone: Tone) => surface(tones[tone].solid),
  soft: (tone: Tone) => surface(tones[tone].tint),
  tinted: (tone: Tone) => surface(tones[tone].tint, tones[tone].dim),
  selected: (tone: Tone) => surface(tones[tone].tint, tones[tone].solid),
  outlined: (tone?: Tone) => surface('transparent', tone ? tones[tone].dim : colors.border),
};
