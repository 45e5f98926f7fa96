import type { Exercise, SetLog } from '@plimsoll/training';
import type { Control } from 'react-hook-form';

import { useSettings } from '../../../context/useRecords';
import { FormInput, Row } from '../../../ui';
import type { SetFields } from '../setFields';
import { setLabels } from '../setLabels';

interface SetFormFieldsProps {
  control: Control<SetFields, unknown, SetLog>;
  exercise: Exercise;
}

export function SetFormFields({ control, exercise }: SetFormFieldsProps) {
  const { weightUnit } = useSettings();
  const labels = setLabels(exercise);
  const field = { control, selectTextOnFocus: true, grow: true };
  return (
    <Row gap="md" align="flex-start">
      <FormInput
        {...field}
        name="load"
        label={labels.load}
        inputMode="decimal"
        suffix={weightUnit}
      />
      <FormInput {...field} name="amount" label={labels.amount} inputMode="numeric" />
    </Row>
  );
}
