import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { IconButton, Mark, ProgressSegments, Row, Stack, Text } from '../../ui';
import { AccountMenu } from '../membership/AccountMenu';
import { STEPS } from './steps';

export function StepHeader({ stepIndex, onBack }: { stepIndex: number; onBack: () => void }) {
  const isFirst = stepIndex === 0;
  const place = `Step ${stepIndex + 1} of ${STEPS.length}`;
  return (
    <Stack gap="xs" style={styles.header}>
      <Row style={styles.bar}>
        <Row grow>
          {isFirst ? (
            <Mark size={30} />
          ) : (
            <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
          )}
        </Row>
        <Text variant="caption" tone="muted">
          {place}
        </Text>
        <Row grow justify="flex-end">
          {isFirst && <AccountMenu />}
        </Row>
      </Row>
      <ProgressSegments label={place} count={STEPS.length} filled={stepIndex + 1} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingTop: spacing.xs },
  bar: { minHeight: sizes.target },
  back: { marginLeft: -spacing.md },
});
