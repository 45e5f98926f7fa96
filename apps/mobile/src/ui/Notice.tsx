import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { surfaces } from './surfaces';
import { Text } from './Text';
import type { Action } from './types';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { tone: 'hold', icon: 'information-circle' },
  warning: { tone: 'conservative', icon: 'warning' },
  error: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  kind = 'info',
  title,
  message,
  icon = KINDS[kind].icon,
  action,
}: NoticeProps) {
  const { tone } = KINDS[kind];
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row align="flex-start" style={[styles.notice, surfaces.soft(tone)]}>
      <Icon name={icon} size={18} tone={tone} />
      <Stack gap="sm" grow>
        <Stack gap="xxs" accessible role={isError ? 'alert' : undefined}>
          {title ? (
            <Text variant="caption" weight="semibold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
        </Stack>
        {action && (
          <Button {...action} variant="outline" tone={tone} compact style={styles.action} />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  action: { alignSelf: 'flex-start' },
});
