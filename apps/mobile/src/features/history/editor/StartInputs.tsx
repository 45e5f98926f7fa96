import { dayOf, formatDay, instantOn } from '@plimsoll/training';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../context/AppContext';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Field, Icon, Row, surfaces, Text, Touchable, type IconName } from '../../../ui';
import { clockTime } from '../../progress/dayWords';
import type { SessionFields } from './sessionFields';

export function StartInputs() {
  const { DateTimePicker, clock } = useServices();
  const { control, trigger } = useFormContext<SessionFields>();
  const day = useController({ control, name: 'day' });
  const start = useController({ control, name: 'start' });
  const [mode, setMode] = useState<'date' | 'time' | null>(null);

  function pick(instant: number) {
    if (mode === 'date') day.field.onChange(dayOf(instant));
    else start.field.onChange(clockTime(instant));
    setMode(null);
    void trigger(['day', 'start']);
  }

  return (
    <>
      <Row align="flex-start" gap="md">
        <PickedField
          label="Date"
          icon="calendar-outline"
          text={formatDay(day.field.value, 'd MMM yyyy')}
          error={day.fieldState.error?.message}
          onPress={() => setMode('date')}
        />
        <PickedField
          label="Start"
          icon="time-outline"
          text={start.field.value}
          error={start.fieldState.error?.message}
          onPress={() => setMode('time')}
        />
      </Row>
      {mode && (
        <DateTimePicker
          title={mode === 'date' ? 'Date' : 'Start time'}
          mode={mode}
          value={instantOn(day.field.value, start.field.value)}
          latest={mode === 'date' ? clock.now() : undefined}
          onPick={pick}
          onClose={() => setMode(null)}
        />
      )}
    </>
  );
}

interface PickedFieldProps {
  label: string;
  icon: IconName;
  text: string;
  error?: string;
  onPress: () => void;
}

function PickedField({ label, icon, text, error, onPress }: PickedFieldProps) {
  return (
    <Field label={label} error={error} grow>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress}>
        <Row style={[surfaces.card, styles.box]}>
          <Icon name={icon} size={18} tone="muted" />
          <Text variant="h3" weight="regular">
            {text}
          </Text>
        </Row>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target + 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderColor: colors.outline,
  },
});
