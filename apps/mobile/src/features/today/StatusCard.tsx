import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '../../theme/tokens';
import { Card, Icon, Row, Stack, surfaces, Text, type IconName } from '../../ui';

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
        <View style={[styles.disc, surfaces.sunken]}>
          <Icon name={icon} size={24} tone={tone ?? 'hold'} />
        </View>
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

const styles = StyleSheet.create({
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
