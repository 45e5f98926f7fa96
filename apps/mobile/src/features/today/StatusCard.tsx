import type { ReactNode } from 'react';

import type { Tone } from '../../theme/tokens';
import { Card, IconTile, Row, Stack, Text, type IconName } from '../../ui';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** Tints the card, where it is the main thing on the screen. */
  tone?: Tone;
  children?: ReactNode;
}

/** Says what kind of day it is. */
export function StatusCard({ icon, title, message, tone, children }: StatusCardProps) {
  return (
    <Card tone={tone} padding={tone ? 'lg' : 'md'}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone ?? 'hold'} size={48} />
        <Stack gap="xxs" grow>
          <Text role="heading" variant={tone ? 'h2' : 'h3'}>
            {title}
          </Text>
          <Text variant={tone ? 'body' : 'caption'} tone="muted">
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
