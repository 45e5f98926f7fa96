import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** At the right. A string is set as a quiet caption. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" tone="muted" align="right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
