import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme/tokens';
import { FormScroll } from './FormScroll';
import { Overlay } from './Overlay';
import { closeTopLayer } from './overlayStack';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { useLargeText } from './useLargeText';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the cross, a tap outside, a pull down and Android's back button. */
  onClose: () => void;
  /** Stays under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for content that brings its own list. The sheet then takes its full height. */
  scroll?: boolean;
  children: ReactNode;
}

/** Its children are mounted only while it shows, so a form in it starts afresh each time. */
export function BottomSheet({ visible, ...sheet }: SheetProps & { visible: boolean }) {
  return (
    <Overlay visible={visible} onClose={sheet.onClose}>
      <Sheet {...sheet} />
    </Overlay>
  );
}

function Sheet({ title, subtitle, onClose, footer, scroll = true, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { slide, panHandlers } = useSheetMotion(closeTopLayer);
  // Pinned in large text, it would leave a field no room above the keyboard.
  const subtitleScrolls = useLargeText() && scroll;
  const safeArea = { marginTop: insets.top + spacing.sm, paddingBottom: insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      <Animated.View style={[styles.sheet, !scroll && styles.fill, safeArea, slide]}>
        <View {...panHandlers}>
          <View style={styles.handle} />
          <ScreenHeader title={title} onClose={onClose} />
          {subtitle && !subtitleScrolls ? (
            <Text tone="muted" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {scroll ? (
          <FormScroll contentStyle={styles.content}>
            {subtitle && subtitleScrolls ? <Text tone="muted">{subtitle}</Text> : null}
            {children}
          </FormScroll>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  subtitle: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
