import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
