import type { Theme } from '@react-navigation/native';

import { colors, fontFamilies, tones } from './tokens';

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: tones.accent.solid,
    background: colors.bg,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: tones.danger.solid,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
};
