import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { surfaces } from './surfaces';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** For the end of a line of text. */
  small?: boolean;
  /** A dark ground, for use on a tinted card. Only the icon takes the tone. */
  sunken?: boolean;
}

export function Badge({ label, tone = 'hold', icon, small, sunken }: BadgeProps) {
  return (
    // The outer row keeps the badge as wide as its words in a column too.
    <Row style={styles.frame}>
      <Row
        gap="xs"
        style={[
          styles.badge,
          small && styles.small,
          sunken ? surfaces.sunken : surfaces.soft(tone),
        ]}
      >
        {icon && <Icon name={icon} size={small ? 12 : 14} tone={tone} />}
        <Text variant={small ? 'tiny' : 'caption'} weight="semibold" tone={sunken ? 'text' : tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  small: { paddingVertical: spacing.xxs },
});
