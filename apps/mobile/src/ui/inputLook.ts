import { Platform, type TextInputProps } from 'react-native';

import { colors, tones } from '../theme/tokens';

/** The colours of a text field that no style can set. */
export const inputLook = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.muted,
  // iOS thins this colour behind selected text. Android paints it as it is.
  selectionColor: Platform.OS === 'android' ? tones.accent.dim : tones.accent.solid,
  cursorColor: tones.accent.solid,
  selectionHandleColor: tones.accent.solid,
} satisfies TextInputProps;
