import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './layout';
import { Text } from './Text';
import type { Action } from './types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.frame}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap="sm">
        <Text role="heading" variant="h2" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: spacing.xxl },
  action: { paddingHorizontal: spacing.xxl },
});
