import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Row, Stack } from './layout';
import { SnackContext, useSnackbar } from './SnackbarProvider';
import { surfaces } from './surfaces';
import { Text } from './Text';
import type { Action } from './types';
import { useLargeText } from './useLargeText';

/** Each `Screen` draws it, so that it clears that screen's footer, tab bar and keyboard. */
export function Snackbar() {
  const snack = useContext(SnackContext);
  const largeText = useLargeText();
  const Bar = largeText ? Stack : Row;
  if (!snack) return null;
  return (
    <Bar gap="none" style={[styles.bar, surfaces.tinted('hold')]}>
      <Text role="status" weight="medium" grow={!largeText} style={styles.message}>
        {snack.message}
      </Text>
      {snack.action && <SnackAction {...snack.action} />}
    </Bar>
  );
}

function SnackAction({ label, onPress }: Action) {
  const { hide } = useSnackbar();
  const act = () => {
    hide();
    onPress();
  };
  return <Button label={label} variant="ghost" tone="accent" compact onPress={act} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  message: { padding: spacing.md },
});
