import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme/tokens';
import { FormScroll } from './FormScroll';
import { Snackbar } from './Snackbar';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Runs edge to edge between the content and the footer, like the rest timer. */
  pinned?: ReactNode;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that brings its own list. */
  scroll?: boolean;
  /** Turn it off for content that runs edge to edge. */
  padded?: boolean;
  /** For a tab's screen, where the tab bar already clears the home bar. */
  aboveTabBar?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Told the height that the content scrolls in, which the keyboard takes from. */
  onScrollHeight?: (height: number) => void;
  children: ReactNode;
}

/** The frame of every screen. It must start at the top of the window to measure the keyboard. */
export function Screen({
  header,
  pinned,
  footer,
  scroll = true,
  padded = true,
  aboveTabBar,
  scrollRef,
  onScrollHeight,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const homeBar = {
    height: aboveTabBar ? 0 : insets.bottom,
    backgroundColor: footer ? colors.card : colors.bg,
  };
  return (
    // Android needs the padding too: an edge-to-edge window does not shrink for the keyboard.
    // The offset lets the keyboard cover the room kept for the home bar.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar.height}
      style={[styles.screen, safeArea]}
    >
      {header}
      <View style={styles.fill}>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            onHeight={onScrollHeight}
            contentStyle={padded && styles.padded}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        <Snackbar />
      </View>
      {pinned}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={homeBar} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bg },
  fill: { flex: 1 },
  padded: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: sizes.border,
  },
});
