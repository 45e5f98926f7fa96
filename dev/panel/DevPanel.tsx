import { colors, radii } from '@plimsoll/mobile/src/theme/tokens';
import { BottomSheet } from '@plimsoll/mobile/src/ui';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** Wraps the app with a handle on its left edge that opens the stand-ins' controls. */
export function withDevPanel(Root: ComponentType, controls: ReactNode) {
  return function WithDevPanel() {
    const [open, setOpen] = useState(false);
    return (
      <SafeAreaProvider>
        <Root />
        <Pressable
          role="button"
          aria-label="Stand-ins"
          onPress={() => setOpen(true)}
          style={styles.handle}
        />
        <BottomSheet visible={open} title="Stand-ins" onClose={() => setOpen(false)}>
          {controls}
        </BottomSheet>
      </SafeAreaProvider>
    );
  };
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    width: 12,
    height: 64,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.outline,
  },
});
