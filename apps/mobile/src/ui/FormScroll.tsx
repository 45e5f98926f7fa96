import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme/tokens';

/** A field hands in its view while it has the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollProps {
  ref?: Ref<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  onHeight?: (height: number) => void;
  children: ReactNode;
}

/**
 * Keeps the focused field and its error in sight as the keyboard takes its room. iOS does that by
 * itself only for a field of one line.
 */
export function FormScroll({ ref, contentStyle, onHeight, children }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const inSight = useRef({ top: 0, height: Infinity });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const follow = useCallback((field: View | null) => {
    focused.current = field;
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + spacing.lg - inSight.current.height;
      if (y > inSight.current.top) scroll.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      // An iPhone's number pad has no key that closes it. Android has its back button.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      contentContainerStyle={styles.fill}
      onScroll={({ nativeEvent }) => (inSight.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      onContentSizeChange={() => follow(focused.current)}
      onLayout={({ nativeEvent: { layout } }) => {
        inSight.current.height = layout.height;
        follow(focused.current);
        onHeight?.(layout.height);
      }}
    >
      <View ref={content} collapsable={false} style={[styles.fill, contentStyle]}>
        <FocusedFieldContext value={follow}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
