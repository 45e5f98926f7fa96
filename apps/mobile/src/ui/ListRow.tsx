import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  /** After the title, on its line. */
  badge?: ReactNode;
  icon?: IconName;
  /** In place of the icon, such as an `IconTile`. */
  leading?: ReactNode;
  /** The current setting, at the right. */
  value?: string;
  /** In place of the chevron that a pressable row ends in. */
  trailing?: ReactNode;
  tone?: Tone;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  badge,
  icon,
  leading,
  value,
  tone,
  disabled,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} tone="muted" />,
  ...accessibility
}: ListRowProps) {
  const isStacked = useLargeText();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <Icon name={icon} tone={tone ?? 'muted'} /> : leading}
      <Stack gap="none" grow>
        <Row wrap={isStacked}>
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
          {badge}
        </Row>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {value && isStacked ? (
          <Text variant="caption" tone="muted">
            {value}
          </Text>
        ) : null}
      </Stack>
      {value && !isStacked ? (
        <Text variant="caption" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} {...accessibility}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibility}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target + spacing.xs, paddingVertical: spacing.sm + spacing.xxs },
  value: { maxWidth: '45%' },
});
