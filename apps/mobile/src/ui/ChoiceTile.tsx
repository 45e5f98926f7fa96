import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../theme/tokens';
import { surfaces } from './surfaces';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceTileProps extends TouchableProps {
  /** What a screen reader says. */
  label: string;
  selected: boolean;
  tone?: Tone;
}

/** An answer that shares a row equally with others, such as a weekday. It draws its children. */
export function ChoiceTile({ label, selected, tone = 'accent', style, ...rest }: ChoiceTileProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.tile, selected ? surfaces.selected(tone) : surfaces.card, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
});
