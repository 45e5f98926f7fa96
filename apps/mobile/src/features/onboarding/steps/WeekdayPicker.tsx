import { useController } from 'react-hook-form';

import { ChoiceTile, Field, Icon, Row, Text } from '../../../ui';
import type { StepProps } from '../useProfileForm';
import { shortWeekdayName, weekdayName, WEEKDAYS } from '../weekdays';
import { toggled } from './toggled';

export function WeekdayPicker({ form: { control } }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <Field label="Training days" error={fieldState.error?.message}>
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => {
          const selected = field.value.includes(weekday);
          return (
            <ChoiceTile
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              selected={selected}
              onPress={() => field.onChange(toggled(weekday, field.value, WEEKDAYS))}
            >
              <Text
                variant="caption"
                weight="semibold"
                tone={selected ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {shortWeekdayName(weekday)}
              </Text>
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={selected ? 'accent' : 'muted'}
              />
            </ChoiceTile>
          );
        })}
      </Row>
    </Field>
  );
}
