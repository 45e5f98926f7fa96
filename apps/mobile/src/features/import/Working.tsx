import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button, ProgressSegments, Quantity, Screen, Stack, Text, type Action } from '../../ui';

interface WorkingProps {
  title: string;
  percent: number;
  /** Without it the work cannot be stopped. */
  stop?: Action;
}

export function Working({ title, percent, stop }: WorkingProps) {
  // Work that carried on behind another screen could meet a second import of the same file.
  usePreventRemove(true, () => stop?.onPress());
  return (
    <Screen footer={stop && <Button {...stop} variant="secondary" />}>
      <Stack grow gap="xl" justify="center" style={styles.frame}>
        <Stack gap="xs">
          <Quantity value={percent} unit="%" size="big" align="center" />
          <Text role="heading" variant="h3" align="center">
            {title}
          </Text>
        </Stack>
        <ProgressSegments label={`${title}: ${percent}%`} count={1} filled={percent / 100} />
        <Text variant="caption" tone="muted" align="center">
          Keep Plimsoll open until it is done.
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.xxl } });
