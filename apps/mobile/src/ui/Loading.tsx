import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, tones } from '../theme/tokens';
import { Stack } from './layout';
import { Text } from './Text';

export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      align="center"
      justify="center"
      style={styles.frame}
    >
      <ActivityIndicator aria-hidden size="large" color={tones.accent.solid} />
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: spacing.xxl },
});
