import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export function TabPage({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={tabStyles.content}>{children}</ScrollView>;
}

/** For a tab that brings its own list. */
export const tabStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
