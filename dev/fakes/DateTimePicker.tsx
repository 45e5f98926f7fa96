import type { DateTimePickerProps } from '@plimsoll/mobile/src/services';
import { BottomSheet, Button, Input } from '@plimsoll/mobile/src/ui';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Typed, since a browser and a test have neither phone's picker. */
export function DateTimePicker({ title, mode, value, onPick, onClose }: DateTimePickerProps) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const instant = parse(text, PATTERNS[mode], value).getTime();
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button label="Done" disabled={Number.isNaN(instant)} onPress={() => onPick(instant)} />
      }
    >
      <Input label={PATTERNS[mode]} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
