import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './layout';
import { surfaces } from './surfaces';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceCardProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** A word or two after the title, such as `Closest`. */
  tag?: string;
  icon?: IconName;
  /** In place of the icon, such as a picture. */
  leading?: ReactNode;
  tone?: Tone;
  selected: boolean;
}

/** One of several answers. */
export function ChoiceCard({
  title,
  subtitle,
  tag,
  icon,
  leading,
  tone = 'accent',
  selected,
  style,
  ...rest
}: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected ? surfaces.selected(tone) : surfaces.card, style]}
      {...rest}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap="xxs" grow>
        <Row align="baseline">
          <Text variant="h3">{title}</Text>
          {tag ? (
            <Text variant="caption" weight="semibold" tone={tone}>
              {tag}
            </Text>
          ) : null}
        </Row>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={selected ? tone : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});
