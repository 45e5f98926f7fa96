import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  /** Names the act: `Delete workout`, not `OK`. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Overlay visible={visible} onClose={onCancel}>
      <View style={styles.frame}>
        <Card role="alertdialog" aria-label={title} padding="xl" gap="xl" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text role="heading" variant="h2">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </Stack>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '85%', borderRadius: radii.xl },
  words: { gap: spacing.sm },
});
