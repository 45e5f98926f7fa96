import SystemPicker from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services';
import { tones } from '../theme/tokens';
import { BottomSheet, Button } from '../ui';

/** Android's picker is a dialog of its own. That of iOS is a view, which needs a sheet. */
export function DateTimePicker({
  title,
  mode,
  value,
  latest,
  onPick,
  onClose,
}: DateTimePickerProps) {
  const [shown, setShown] = useState(() => new Date(value));
  const picker = {
    mode,
    value: shown,
    maximumDate: latest === undefined ? undefined : new Date(latest),
    accentColor: tones.accent.solid,
  };

  if (Platform.OS === 'android') {
    return (
      <SystemPicker
        {...picker}
        onValueChange={(_, date) => onPick(date.getTime())}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onPick(shown.getTime())} />}
    >
      <SystemPicker
        {...picker}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        onValueChange={(_, date) => setShown(date)}
      />
    </BottomSheet>
  );
}
