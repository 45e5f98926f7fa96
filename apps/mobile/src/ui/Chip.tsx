import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import { surfaces } from './surfaces';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TICK_SIZE = 14;
const TICK_ROOM = TICK_SIZE + spacing.xs;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes it a checkbox. Without it the chip is a button. */
  selected?: boolean;
  tone?: Tone;
}

export function Chip({ label, selected, tone = 'accent', style, ...rest }: ChipProps) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      style={[
        styles.chip,
        selected ? [surfaces.selected(tone), styles.ticked] : surfaces.card,
        style,
      ]}
      {...rest}
    >
      {selected && <Icon name="checkmark" size={TICK_SIZE} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={selected ? tone : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs + TICK_ROOM / 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  // The tick takes its room from the padding, so that chips never move under a thumb.
  ticked: { paddingHorizontal: spacing.xs },
});
